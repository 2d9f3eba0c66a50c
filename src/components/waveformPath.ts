// Even silence draws a hairline, so that a waveform shows its whole length.
const THINNEST = 0.04;

/** Shares the peaks out among exactly this many bars. Where peaks are fewer, neighbouring bars share one. */
function peaksByBar(peaks: readonly number[], bars: number): number[][] {
  const firstOf = (bar: number) => Math.floor((bar * peaks.length) / bars);
  return Array.from({ length: bars }, (_, bar) =>
    peaks.slice(firstOf(bar), Math.max(firstOf(bar) + 1, firstOf(bar + 1))),
  );
}

/** An SVG path of upright bars, one unit apart and at most one unit tall. Each shows the loudest of its peaks. */
export const waveformPath = (peaks: readonly number[], bars: number, thinnest = THINNEST): string =>
  peaksByBar(peaks, bars)
    .map((covered, bar) => {
      const height = Math.max(thinnest, ...covered);
      return `M${bar + 0.15} ${((1 - height) / 2).toFixed(2)}h.7v${height.toFixed(2)}h-.7z`;
    })
    .join('');
