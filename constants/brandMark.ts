/** An equalizer standing on a window sill. The app and the launcher icons both draw it. */
export const BRAND_MARK = {
  canvas: 48,
  bars: [18, 32, 13, 25].map((height, index) => ({
    x: 6 + index * 9.7,
    y: 36 - height,
    width: 6.9,
    height,
    rx: 3.45,
  })),
  sill: { x: 1, y: 39, width: 46, height: 5, rx: 2.5 },
}
