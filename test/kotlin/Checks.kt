import app.tunesill.lan.exchangeDatagrams
import app.tunesill.widget.EventQueue
import app.tunesill.widget.Timetable
import java.net.DatagramSocket
import java.net.InetSocketAddress

fun timetable() = Timetable(listOf(1000L to "2:29", 2000L to "2:28"), restAt = 15_000, pollAt = 10_000)

fun checkTicks() {
  val table = timetable()
  val steps = generateSequence(table.nextStepAt(0, true)) { table.nextStepAt(it, true) }.toList()
  check(steps == listOf(1000L, 2000L, 10_000L, 15_000L)) { "Watched, it stepped at $steps" }
  check(listOf(999L, 1000L, 9000L, 15_000L).map(table::tickAt) == listOf(null, "2:29", "2:28", null))
  check(table.nextStepAt(0, false) == 15_000L) { "Unwatched, it must only come to rest" }
  check(table.nextStepAt(15_000, false) == null)
  check(Timetable<String>().isResting(0)) { "A new process must begin at rest" }
}

fun checkPolls() {
  val table = timetable()
  check(listOf(9999L, 10_000L, 10_001L, 25_000L).map(table::claimPoll) == listOf(false, true, false, true))
  check(!Timetable<String>().claimPoll(Long.MAX_VALUE)) { "With no poll time, it must never poll" }
}

fun checkQueuedTaps() {
  val queue = EventQueue()
  val started = mutableListOf<String>()
  val done = mutableListOf<Int>()
  val taps = listOf("next", "next", "pause")
  taps.forEachIndexed { index, tap -> queue.add(tap) { done.add(index) } }
  repeat(2) { queue.drain { tap -> started.size.also { started.add(tap) } } }
  check(started == taps) { "It started $started" }

  listOf(2, 2, 0, 99).forEach(queue::finish)
  check(done == listOf(2, 0) && queue.isBusy)
  queue.add("late") { done.add(3) }
  queue.abandonWaiting()
  queue.finish(1)
  queue.drain { error("An abandoned tap was started") }
  check(done == listOf(2, 0, 3, 1) && !queue.isBusy)
}

fun search(
  port: Int,
  message: String,
) {
  DatagramSocket(InetSocketAddress("127.0.0.1", 0)).use { socket ->
    // Nothing can be sent to port 0, and that must not stop the other target.
    val targets = listOf(0, port).map { InetSocketAddress("127.0.0.1", it) }
    exchangeDatagrams(socket, targets, message, 2000, ::print)
  }
}

fun main(args: Array<String>) {
  when (args[0]) {
    "ticks" -> checkTicks()
    "polls" -> checkPolls()
    "taps" -> checkQueuedTaps()
    "search" -> return search(args[1].toInt(), args[2])
    else -> error("No check is named ${args[0]}")
  }
  print("passed")
}
