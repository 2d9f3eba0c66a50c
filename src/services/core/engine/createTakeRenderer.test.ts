import { expect, test } from 'vitest';
import { flacHeader } from '../flac/header';
import { decodeFlac } from '../flac/testing/decodeFlac';
import { beat, chord } from '../testing/arrangements';
import { largestDifference } from '../testing/measures';
import { clipOf, effectsWith, scoreWith } from '../testing/scores';
import { createTakeRenderer, type RenderedPiece } from './createTakeRenderer';
import type { Score } from './protocol';
import { renderScore } from './renderScore';

const effects = effectsWith({ delay: { enabled: true } });

function piecesOf(score: Score): RenderedPiece[] {
  const nextPiece = createTakeRenderer(score, [beat, chord]);
  const pieces: RenderedPiece[] = [];
  while (!pieces.at(-1)?.isLast) pieces.push(structuredClone(nextPiece()));
  return pieces;
}

test('its pieces are the rendered song as FLAC, with a peak for each block and a report for each bar', async () => {
  const score = scoreWith([clipOf(beat, { bars: 4 }), clipOf(chord, { semitones: 2 })], {
    bpm: 111,
    effects,
  });
  const pieces = piecesOf(score);
  const header = flacHeader({ channels: 2, totalFrames: pieces.at(-1)!.frames });
  const [left, right] = await decodeFlac(Buffer.concat([header, ...pieces.map(({ chunk }) => chunk.bytes)]));

  const blocks = Array.from(renderScore(score, [beat, chord]), (block) => [...block]);
  const expected = blocks.flat();
  expect(left).toHaveLength(expected.length / 2);
  expect(
    largestDifference(
      expected,
      expected.map((_, at) => (at % 2 ? right : left)[at >> 1]),
    ),
  ).toBe(0);
  expect(pieces.flatMap(({ chunk }) => [...chunk.peaks])).toHaveLength(blocks.length);
  expect(pieces.flatMap(({ bars }) => bars)).toHaveLength(4);
});

test('echoes after a song of ten minutes are cut at the longest take', () => {
  const repeats = [{ startBar: 0, endBar: 50, plays: 4 }];
  const score = scoreWith([clipOf(chord, { startBar: 48 })], { bpm: 80, repeats, effects });
  expect(piecesOf(score).at(-1)!.frames).toBe(600 * 48_000);
});
