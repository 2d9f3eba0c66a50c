/** How much a pad shows. A long one has its cover beside its name, and not over it. */
export const PAD_SIZES = {
  tiny: { long: false, disc: 22, fontSize: 13, padding: 2, waveHeight: 0 },
  small: { long: false, disc: 28, fontSize: 13, padding: 4, waveHeight: 0 },
  medium: { long: false, disc: 30, fontSize: 14, padding: 4, waveHeight: 16 },
  large: { long: false, disc: 36, fontSize: 14, padding: 5, waveHeight: 22 },
  huge: { long: false, disc: 56, fontSize: 18, padding: 10, waveHeight: 36 },
  long: { long: true, disc: 32, fontSize: 13, padding: 4, waveHeight: 0 },
  longAndTall: { long: true, disc: 60, fontSize: 18, padding: 10, waveHeight: 28 },
} as const;

export type PadSize = keyof typeof PAD_SIZES;

/** For a cell of this size, gaps included. */
export function padSizeFor(width: number, height: number): PadSize {
  if (width >= 150 && height >= 160) return 'huge';
  if (width >= 190 && height >= 90) return 'longAndTall';
  if (width >= 110 && height < 90) return 'long';
  return height >= 104 ? 'large' : height >= 90 ? 'medium' : height >= 68 ? 'small' : 'tiny';
}
