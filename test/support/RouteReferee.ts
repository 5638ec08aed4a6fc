const CONFIRMATION_MS = 15_000
const originOf = ({ host, port }) => `http://${host}:${port}`

/** The taps that can cause each request. */
const CAUSES = [
  [/^Next$/, ['next']],
  [/^Previous$/, ['previous']],
  [/^(Pause|Stop)$/, ['pause']],
  [/^Play$/, ['play', 'startPin']],
  [/Volume$|Mute$/, ['setVolume', 'stepVolume', 'setMute']],
  [/./, ['startPin']],
]

/** Watches the wire, and records each command that no unexpired confirmation justifies. */
export class RouteReferee {
  violations = []
  commands = 0
  taps = new Set()
  private answers = []
  private asked = []

  constructor({ lan, house, phone }) {
    lan.onArrival = ({ headers, speaker }) => {
      const question = this.asked[headers['x-question']]
      if (!question) return
      question.answeredBy = speaker.id
      question.leaders = new Map(
        house.rooms.map((room) => [room.id, originOf(room.leader.address)]),
      )
    }
    const { http } = phone.network
    phone.network.http = (request) => {
      const action = /#(\w+)/.exec(request.headers.SOAPACTION ?? '')?.[1]
      if (action === 'GetZoneGroupState') return this.overhear(http, request)
      if (action && !/^(Get|Browse)/.test(action))
        this.judge(action, new URL(request.url).origin)
      return http(request)
    }
  }

  /** For a change of network, or a new process. */
  voidConfirmations() {
    this.asked.forEach((question) => (question.isVoid = true))
  }

  private async overhear(http, request) {
    const question = { number: this.asked.length, at: Date.now() }
    this.asked.push(question)
    const response = await http({
      ...request,
      headers: { ...request.headers, 'x-question': question.number },
    })
    const { answers } = this
    async function* body() {
      for await (const chunk of response.body) {
        const isWhole =
          response.status === 200 && chunk.toString().endsWith('</s:Envelope>')
        if (isWhole && !request.signal.aborted) answers.push(question)
        yield chunk
      }
    }
    return { ...response, body: body() }
  }

  private judge(action, origin) {
    this.commands++
    const causes = CAUSES.find(([pattern]) => pattern.test(action))[1]
    const answers = this.answers.toSorted((a, b) => a.number - b.number)
    const holds = ({ at, isVoid }) =>
      !isVoid && Date.now() - at < CONFIRMATION_MS
    const isJustified = [...this.taps].some(
      ({ type, roomId }) =>
        causes.includes(type) &&
        answers.some(
          (answer) => answer.answeredBy === roomId && holds(answer),
        ) &&
        answers.at(-1).leaders.get(roomId) === origin,
    )
    if (!isJustified) this.violations.push(`${action} to ${origin}`)
  }
}
