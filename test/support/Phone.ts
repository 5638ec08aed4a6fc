import { memoryArtFiles, memoryStorage } from '@/dev/ports/memoryPorts'
import { SwitchableWifi } from '@/dev/ports/SwitchableWifi'
import { createTunesill } from '@/lib/createTunesill'
import { frameAt } from '@/lib/widget/frame/frameAt'

const never = () => new Promise(() => {})

/** Tunesill with a launcher, storage and files that outlive its process. */
export class Phone {
  records = new Map()
  files = new Map()
  storage = memoryStorage(this.records)
  artFiles = memoryArtFiles(this.files)
  wifi = new SwitchableWifi()
  /** Every full frame that the launcher was sent. */
  shown = []
  requests = []
  searches = 0
  screenIsOn = true

  constructor(network) {
    this.network = network
    this.launch()
  }

  get state() {
    return this.controller.store.getState()
  }

  /** What the launcher shows now. */
  get widget() {
    return frameAt(this.shown.at(-1), this.schedule, Date.now())
  }

  launch() {
    const process = (this.process = Symbol())
    const whileAlive =
      (call) =>
      (...args) =>
        this.process === process ? call(...args) : never()
    const port = (name) =>
      new Proxy(
        {},
        {
          get: (_, method) =>
            whileAlive((...args) => this[name][method](...args)),
        },
      )

    const { controller, handleWidgetEvent } = createTunesill({
      http: whileAlive((request) => {
        this.requests.push(request)
        return this.network.http(request)
      }),
      ssdp: whileAlive((...args) => {
        this.searches++
        return this.network.ssdp(...args)
      }),
      wifi: port('wifi'),
      storage: port('storage'),
      artFiles: port('artFiles'),
      widgetHost: {
        show: whileAlive((frames, schedule) => {
          this.shown.push(frames)
          this.follow(schedule)
        }),
        schedule: whileAlive((schedule) => this.follow(schedule)),
      },
    })
    this.controller = controller
    this.send = handleWidgetEvent
  }

  kill() {
    this.process = null
    clearTimeout(this.pollTimer)
  }

  restart() {
    this.kill()
    this.launch()
  }

  follow(schedule) {
    this.schedule = schedule
    clearTimeout(this.pollTimer)
    if (schedule.nextPollAt === null || !schedule.liveUpdates) return
    const poll = () => this.screenIsOn && this.send({ type: 'poll' })
    this.pollTimer = setTimeout(poll, schedule.nextPollAt - Date.now())
  }

  join(network) {
    this.wifi.join(network)
    if (this.screenIsOn) void this.send({ type: 'wake' })
  }

  /** The command of the widget's enabled button with that spoken label. */
  commandFor(label) {
    const parts = Object.values(this.widget)
    const isIt = (part) =>
      part.label === label && part.tap && part.visible !== false
    return parts.find(isIt)?.tap.command
  }

  tap(label) {
    const command = this.commandFor(label)
    if (!command) throw new Error(`The widget offers no "${label}"`)
    return this.send({ type: 'tap', command, at: Date.now() })
  }

  pin(...titles) {
    return titles.map((title) =>
      this.controller.favorites.pin(
        this.state.library.items.find((item) => item.title === title),
      ),
    )
  }
}
