import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { useNotice } from '@/components/notices';
import { LOOP_BARS } from '@/services/core/pack/format';
import { addLoop } from '@/services/core/remix/addLoop';
import { deleteClip, duplicateClip, moveClip, resizeClip, stepClip } from '@/services/core/remix/clipRules';
import { clipsOf, loopIdsOf, songBars } from '@/services/core/remix/extent';
import { REFUSAL_MESSAGES, type Rule } from '@/services/core/remix/refusal';
import { setBpm, setLane } from '@/services/core/remix/settingRules';
import { catalogueWith, clipsByBar, loopOf, remixWith, trackOf } from '@/services/core/remix/testing/remixes';
import { editRemix, openRemix, redo, undo, useOpenRemix } from './openRemix';

const loops = Array.from({ length: 20 }, (_, index) => loopOf(`l${index}`, 'beat', LOOP_BARS[index % 4]));
const catalogue = catalogueWith(trackOf(loops));

const remix = () => useOpenRemix.getState().remix!;
const content = () => ({ ...remix(), updatedAt: null });

function randomEdits(count: number, seed: number, afterEach = () => {}): void {
  const upTo = (max: number) => fc.noBias(fc.integer({ min: 0, max }));
  const draws = fc.sample(fc.tuple(upTo(7), upTo(9999), upTo(9), upTo(80)), { numRuns: count, seed });
  for (const [index, [kind, pick, lane, amount]] of draws.entries()) {
    const clips = clipsOf(remix());
    const clipId = clips[pick % clips.length]?.id;
    const way = amount % 2 ? 1 : -1;
    const rules: Rule[] = [
      addLoop(loops[pick % loops.length], catalogue, `clip${index}`),
      duplicateClip(clipId, `clip${index}`),
      deleteClip(clipId),
      moveClip(clipId, lane - 1, amount - 8),
      moveClip(clipId, lane - 1, amount - 8),
      resizeClip(clipId, (amount % 12) - 2),
      stepClip(clipId, { bars: way }),
      stepClip(clipId, { lanes: way }),
    ];
    editRemix(rules[kind]);
    afterEach();
  }
}

beforeEach(() => openRemix(remixWith([['l2', 0, 4]])));

it('never overlaps, passes bar 64 or breaks the cap in 10,000 random edits', () => {
  let mostClips = 0;
  randomEdits(10_000, 1, () => {
    expect(Math.max(...remix().lanes.flatMap(({ clips }) => clipsByBar(clips, 64)))).toBeLessThanOrEqual(1);
    expect(Math.min(...clipsOf(remix()).map((clip) => clip.startBar))).toBeGreaterThanOrEqual(0);
    expect(songBars(remix())).toBeLessThanOrEqual(64);
    expect(loopIdsOf(remix()).size).toBeLessThanOrEqual(16);
    mostClips = Math.max(mostClips, clipsOf(remix()).length);
  });
  expect(mostClips).toBeGreaterThan(80);
});

it('restores the start when everything is undone, and the end when it is redone', () => {
  const start = content();
  randomEdits(400, 2);
  const end = content();
  while (useOpenRemix.getState().past.length > 0) undo();
  expect(content()).toEqual(start);
  while (useOpenRemix.getState().future.length > 0) redo();
  expect(content()).toEqual(end);
});

it('makes one step of one gesture, however many edits it holds', () => {
  for (const gesture of [{}, {}]) {
    for (let edit = 0; edit < 5; edit++) editRemix(setBpm(remix().bpm + 1), gesture);
  }
  undo();
  expect(remix().bpm).toBe(133);
  undo();
  expect(remix().bpm).toBe(128);
});

it('makes one step each of two gestures that take turns, as two fingers on two faders do', () => {
  const fingers = [{}, {}];
  for (let move = 1; move <= 20; move++)
    editRemix(setLane(move % 2, { volume: move / 40 }), fingers[move % 2]);
  undo();
  undo();
  expect(remix().lanes.map(({ volume }) => volume)).toEqual(Array(8).fill(1));
});

it('begins a new step when a gesture goes on after an undo or another edit', () => {
  const finger = {};
  editRemix(setBpm(100), finger);
  undo();
  editRemix(setBpm(110), finger);
  editRemix(setLane(0, { muted: true }));
  editRemix(setBpm(120), finger);
  expect(useOpenRemix.getState().past.map(({ bpm }) => bpm)).toEqual([128, 110, 110]);
});

it('makes no step of a refusal or of an edit that changes nothing', () => {
  editRemix(setLane(0, { muted: false }));
  expect(editRemix(stepClip('l2', { bars: -1 }))).toBe(false);
  expect(useNotice.getState().notice?.message).toBe(REFUSAL_MESSAGES.blocked);
  expect(useOpenRemix.getState().past).toEqual([]);
});
