import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { dismissNotice, useNotice } from '@/components/notices';
import { LOOP_BARS, PART_TYPES } from '@/services/core/pack/format';
import { addLoop, placeLoop } from '@/services/core/remix/addLoop';
import {
  deleteClip,
  duplicateClip,
  moveClip,
  resizeClip,
  stepClip,
  stepClipLength,
} from '@/services/core/remix/clipRules';
import { silenceBar, splitClip, trimClip } from '@/services/core/remix/cutRules';
import { clipsOf, loopIdsOf } from '@/services/core/remix/extent';
import { layoutProblems } from '@/services/core/remix/layout';
import { MOVE_NAMES } from '@/services/core/remix/movePresets';
import {
  addMove,
  deleteMove,
  dropMove,
  duplicateMove,
  resizeMove,
  stepMove,
  swapMove,
} from '@/services/core/remix/moveRules';
import { parseRemix } from '@/services/core/remix/parseRemix';
import { REFUSAL_MESSAGES, type Rule } from '@/services/core/remix/refusal';
import {
  deleteSection,
  duplicateSection,
  insertSection,
  markSection,
  setSectionPlays,
  stepSection,
  unmarkSection,
} from '@/services/core/remix/sectionRules';
import { setBpm, setLane, setRegion } from '@/services/core/remix/settingRules';
import { shuffle } from '@/services/core/remix/shuffle';
import { swapClip, swapLoop } from '@/services/core/remix/swap';
import { catalogueWith, loopOf, remixWith, trackOf } from '@/services/core/remix/testing/remixes';
import { loadCatalogue } from '../catalogue/catalogue';
import { beginLaunch } from '../runtime/services';
import { editAndOfferUndo, editRemix, openRemix, redo, undo, useOpenRemix } from './openRemix';

const tracks = (['A minor', 'D major', 'F minor'] as const).map((key) =>
  trackOf(
    Array.from({ length: 10 }, (_, index) =>
      loopOf(`${key[0]}${index}`, PART_TYPES[index % 5], LOOP_BARS[index % 4]),
    ),
    { key },
  ),
);
const loops = tracks.flatMap((track) => track.loops);
const catalogue = catalogueWith(...tracks);

beginLaunch({ packSource: { readPack: async () => ({ tracks }) } });
await loadCatalogue();

const remix = () => useOpenRemix.getState().remix!;
const content = () => ({ ...remix(), updatedAt: null });

/** Gives the kinds of edit that changed the remix. */
function randomEdits(count: number, seed: number, afterEach = () => {}): Set<string> {
  const upTo = (max: number) => fc.noBias(fc.integer({ min: 0, max }));
  const draws = fc.sample(fc.tuple(upTo(9999), upTo(9999), upTo(7), upTo(63)), { numRuns: count, seed });
  const outcomes = new Set<string>();
  for (const [index, [kind, pick, laneIndex, bar]] of draws.entries()) {
    const before = remix();
    const any = <Item>(items: Item[]) => items[pick % items.length];
    const [clip, moveId, sectionId] = [any(clipsOf(before)), any(before.moves)?.id, any(before.sections)?.id];
    const [clipId, loop, id, way] = [
      clip?.id,
      loops[kind % loops.length],
      `${seed} ${index}`,
      bar % 2 ? 1 : -1,
    ] as const;
    const near = (clip?.startBar ?? 0) + (bar % 9) - 2;
    const rules: Record<string, Rule> = {
      add: addLoop(any(loops), catalogue, id),
      place: placeLoop(any(loops), { laneIndex, bar }, catalogue, id),
      swapClip: swapClip(clipId, loop, catalogue),
      swapLoop: swapLoop(clip?.loopId, loop, catalogue),
      shuffle: shuffle(bar < 8 ? null : laneIndex, catalogue, () => pick / 10_000),
      duplicate: duplicateClip(clipId, id),
      delete: deleteClip(clipId),
      move: moveClip(clipId, laneIndex + way, bar + 4 * way),
      resize: resizeClip(clipId, (bar % 12) - 2),
      length: stepClipLength(clipId, way),
      step: stepClip(clipId, laneIndex < 4 ? { bars: way } : { lanes: way }),
      split: splitClip(clipId, near, id),
      trim: trimClip(clipId, near),
      silence: silenceBar(clipId, near, id),
      addMove: addMove(any(MOVE_NAMES), bar, id),
      swapMove: swapMove(moveId, MOVE_NAMES[bar % 7]),
      dropMove: dropMove(moveId, bar + 4 * way),
      stepMove: stepMove(moveId, way),
      resizeMove: resizeMove(moveId, (bar % 12) - 2),
      duplicateMove: duplicateMove(moveId, id),
      deleteMove: deleteMove(moveId),
      mark: markSection(bar, id),
      markAgain: markSection(pick % 64, id),
      unmark: bar < 20 ? unmarkSection(sectionId) : setRegion({ startBar: bar, endBar: bar + laneIndex }),
      plays: setSectionPlays(sectionId, laneIndex),
      duplicateSection: duplicateSection(sectionId, id),
      insertSection: insertSection(sectionId, id),
      stepSection: stepSection(sectionId, way),
      deleteSection: deleteSection(sectionId),
    };
    const [name, rule] = Object.entries(rules)[kind % 29];
    dismissNotice();
    if (!editRemix(rule))
      expect(Object.values(REFUSAL_MESSAGES)).toContain(useNotice.getState().notice?.message);
    if (remix() !== before) outcomes.add(name);
    afterEach();
  }
  return outcomes;
}

beforeEach(() => openRemix(remixWith([['A2', 0, 4]])));

it('never overlaps, passes bar 64 or breaks the cap in 10,000 random edits of every kind, and undoes them all', () => {
  let mostClips = 0;
  const worked = new Set<string>();
  for (let seed = 1; seed <= 20; seed++) {
    openRemix(remix());
    const start = content();
    const kinds = randomEdits(500, seed, () => {
      const { lanes, moves, sections } = remix();
      const blocks = [...clipsOf(remix()), ...moves];
      const faults = [
        ...layoutProblems(remix()),
        ...blocks.filter(({ startBar, bars }) => startBar < 0 || bars < 1),
        ...lanes.flatMap(({ clips }) => clips.filter((clip) => clip.offsetBars >= clip.loopBars)),
        ...sections.filter(({ startBar }) => startBar < 0 || startBar > 63),
      ];
      expect([faults, new Set(blocks.map(({ id }) => id)).size]).toEqual([[], blocks.length]);
      expect(loopIdsOf(remix()).size).toBeLessThanOrEqual(16);
      mostClips = Math.max(mostClips, clipsOf(remix()).length);
    });
    kinds.forEach((kind) => worked.add(kind));
    const end = content();
    expect(parseRemix(JSON.parse(JSON.stringify(remix())), catalogue).remix).toEqual(remix());
    while (useOpenRemix.getState().past.length > 0) undo();
    expect(content()).toEqual(start);
    while (useOpenRemix.getState().future.length > 0) redo();
    expect(content()).toEqual(end);
  }
  expect(worked.size).toBe(29);
  expect(mostClips).toBeGreaterThan(40);
});

it('says so when a delete changes the auto key', () => {
  openRemix(remixWith([['A2', 0, 4]], [['D2', 0, 4]]));
  editAndOfferUndo(deleteClip('A2'), 'Deleted A2.');
  expect(useNotice.getState().notice?.message).toMatch(/^Deleted A2\. .* now D major\.$/);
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
  expect(editRemix(stepClip('A2', { bars: -1 }))).toBe(false);
  expect(useNotice.getState().notice?.message).toBe(REFUSAL_MESSAGES.blocked);
  expect(useOpenRemix.getState().past).toEqual([]);
});
