import { EDGE, labelledPill, roundButton, tile } from './buttons'
import { MARGIN, TEXT_INSET, type Metrics } from './metrics'
import {
  column,
  drawing,
  FILL,
  row,
  sides,
  square,
  stack,
  text,
  type Part,
} from './parts'

export function headerRow({ rows, chip }: Metrics): Part {
  const top = 5
  const pill = { height: chip, radius: chip / 2 }
  return row(
    { width: 'fill', weight: rows.header },
    tile(
      'room',
      { padding: { top, left: MARGIN, right: 5 } },
      row(
        { id: 'room_plate', ...pill, padding: { left: 7, right: 6 } },
        drawing('speaker', { id: 'room_icon', ...square(16) }),
        text({
          id: 'room_text',
          size: 13.5,
          font: 'medium',
          maxWidth: 132,
          padding: { left: 5, right: 3 },
        }),
        drawing('chevron', { id: 'room_chevron', ...square(17) }),
      ),
    ),
    row(
      {
        id: 'art',
        tappable: true,
        weight: 1,
        height: 'fill',
        padding: { top },
      },
      stack(
        { id: 'equalizer_plate', ...pill, width: chip + 10 },
        {
          kind: 'loop',
          id: 'equalizer',
          name: 'equalizer',
          ...square(chip - 8),
        },
        drawing('still', { id: 'equalizer_still', ...square(chip - 8) }),
      ),
    ),
    roundButton('refresh', 'retry', chip, { top, ...sides(MARGIN) }),
  )
}

export function mainRow(metrics: Metrics): Part {
  const { rows, skip } = metrics
  const edge = { top: EDGE, bottom: EDGE, ...sides(EDGE) }
  return row(
    { width: 'fill', weight: rows.main },
    stack(
      {
        id: 'words',
        tappable: true,
        weight: 1,
        height: 'fill',
        align: 'start',
        padding: { left: MARGIN },
      },
      words(metrics),
    ),
    row(
      { id: 'transport', height: 'fill' },
      roundButton('previous', 'previous', skip, sides(2)),
      playButton(metrics),
      roundButton('next', 'next', skip, { left: 2, right: MARGIN }),
    ),
    tile(
      'action',
      { padding: { left: 4, right: MARGIN } },
      stack(
        { id: 'action_edge', radius: skip / 2 + 1, padding: edge },
        labelledPill('action', 'retry', skip + 2 - 2 * EDGE),
      ),
    ),
  )
}

function words({ lines, title, subtitle }: Metrics): Part {
  const padding = { top: 4, bottom: 5, left: TEXT_INSET, right: TEXT_INSET - 1 }
  return column(
    { id: 'words_plate', radius: 14, padding, align: 'start' },
    ...(lines === 1
      ? [text({ id: 'line', size: title, font: 'medium' })]
      : [
          text({ id: 'title', size: title, font: 'bold' }),
          text({ id: 'subtitle', size: subtitle, font: 'regular' }),
        ]),
  )
}

/** A circle at rest, and a rounded square while playing. */
function playButton({ play }: Metrics): Part {
  const face = (id: string, radius: number): Part =>
    stack(
      { id: `${id}_edge`, ...square(play), radius },
      stack({ id, ...square(play - 2 * EDGE), radius: radius - EDGE }),
    )
  return tile(
    'play',
    { width: play + 6 },
    face('play_round', play / 2),
    face('play_square', Math.round(play * 0.36)),
    drawing('play', { id: 'play_icon', ...square(Math.round(play * 0.56)) }),
  )
}

/** The bar and countdown, or in their place one line: the time on air, or a notice. */
export function timelineRow({ rows, strip: height }: Metrics): Part {
  const pill = { height, radius: height / 2, padding: sides(TEXT_INSET) }
  return stack(
    { width: 'fill', weight: rows.timeline, padding: sides(MARGIN) },
    row(
      { id: 'timeline', width: 'fill', ...pill },
      { kind: 'bar', id: 'progress', weight: 1, height: 4 },
      text({ id: 'clock', size: 12, font: 'medium', padding: { left: 10 } }),
    ),
    stack(
      { ...FILL, align: 'start' },
      stack(
        { id: 'footnote_plate', ...pill },
        text({ id: 'footnote', size: 12, font: 'medium' }),
      ),
    ),
  )
}
