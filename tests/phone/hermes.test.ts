import { expect, test } from 'vitest';
import { renderScore } from '@/services/core/engine/renderScore';
import { beat, chord, repeated } from '@/services/core/testing/arrangements';
import { largestDifference } from '@/services/core/testing/measures';
import { bundleScript } from '../../scripts/build/engine';
import { runOnHermes } from '../../scripts/testing/hermes';
import { performOnHermes, performOnNode } from './hermes/runPerformance';

test('the workers give the same samples on Hermes as on Node, within one 16-bit step', async () => {
  const options = { seconds: 9, semitones: [0, 0, 0, 0, -5, -1, 2, 6], keepSamples: true };
  const [hermes, node] = await Promise.all([performOnHermes(options), performOnNode(options)]);

  expect(hermes.samples.length).toBe(node.samples.length);
  expect(node.samples.some((sample) => sample > 10_000)).toBe(true);
  expect(hermes.samples.findIndex((sample, at) => !(Math.abs(sample - node.samples[at]) <= 1))).toBe(-1);
  expect(hermes.takeBytes / node.takeBytes).toBeCloseTo(1);
});

test('Hermes has the collector’s handle, without which unloaded loops would linger', async () => {
  expect((await runOnHermes('print(typeof gc)')).trim()).toBe('function');
});

test('cut clips, repeats, moves and dry lanes render on Hermes as on Node', async () => {
  const script = await bundleScript('tests/phone/hermes/renderArrangements.ts');
  const [withRepeats, writtenOut] = JSON.parse(await runOnHermes(script));
  const node = Array.from(renderScore(repeated, [beat, chord]), (chunk) => Array.from(chunk)).flat();
  expect(largestDifference(withRepeats, writtenOut)).toBe(0);
  expect(largestDifference(withRepeats, node)).toBeLessThanOrEqual(1);
});
