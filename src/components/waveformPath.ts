// Even silence draws a hairline, so that a waveform shows its whole length.
const THINNEST = 0.04;

/** An SVG path of upright bars, one unit apart and at most one unit tall. Each shows the loudest of its peaks. */
export function waveformPath(peaks: readonly number[], maxBars: number): { path: string; bars: number } {
  const bars = Math.min(maxBars, peaks.length);
  let path = '';
  for (let bar = 0; bar < bars; bar++) {
    const covered = peaks.slice(
      Math.floor((bar * peaks.length) / bars),
      Math.floor(((bar + 1) * peaks.length) / bars),
    );
    const height = Math.max(THINNEST, ...covered);
    path += `M${bar + 0.15} ${((1 - height) / 2).toFixed(2)}h.7v${height.toFixed(2)}h-.7z`;
  }
  return { path, bars };
}
