import { expect, test } from 'vitest';
import { waveformPath } from './waveformPath';

const heights = (peaks: number[], bars: number) =>
  Array.from(waveformPath(peaks, bars).matchAll(/v([\d.]+)/g), ([, height]) => Number(height));

test('each bar shows the loudest of its peaks, and silence a hairline', () => {
  expect(heights([0.2, 0.9, 0, 0, 0.5, 0.1, 1], 3)).toEqual([0.9, 0.04, 1]);
});

test('a short sound is drawn with as many bars as a long one', () => {
  expect(heights([1, 0.5], 4)).toEqual([1, 1, 0.5, 0.5]);
});
