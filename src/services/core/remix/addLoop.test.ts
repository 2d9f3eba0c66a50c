import { describe, expect, it } from 'vitest';
import type { Loop } from '../pack/format';
import { addLoop } from './addLoop';
import { deleteClip, moveClip } from './clipRules';
import { loopIdsOf } from './extent';
import { soundingKey } from './keyMatching';
import { createRemix, remixSchema, type Remix } from './schema';
import { setLane, setRegion } from './settingRules';
import { applied, catalogueWith, layoutOf, loopOf, remixWith, trackOf } from './testing/remixes';

const many = Array.from({ length: 17 }, (_, index) =>
  loopOf(`l${index}`, 'beat', ([1, 2, 4, 8] as const)[index % 4]),
);
const heavy = [50e6, 70e6, 1].map((bytes, index) => loopOf(`heavy${index}`, 'fx', 8, bytes));
const [beat, bass, lead] = [loopOf('beat', 'beat', 2), loopOf('bass', 'bass'), loopOf('lead', 'lead')];
const catalogue = catalogueWith(
  trackOf([...many, ...heavy, beat, bass]),
  trackOf([lead], { key: 'D major' }),
);

const adding = (loop: Loop, clipId = crypto.randomUUID()) => addLoop(loop, catalogue, clipId);
const withLoops = (remix: Remix, loops: Loop[]) => applied(remix, ...loops.map((loop) => adding(loop)));

describe('where a new loop lands', () => {
  it('with the others: eight loops fill the first phrase, and the next eight the second', () => {
    const expected = many
      .slice(0, 16)
      .map(({ id }, index) => `${index % 8}: ${id} ${index < 8 ? '0-8' : '8-16'}`);
    expect(layoutOf(withLoops(createRemix(), many.slice(0, 16))).sort()).toEqual(expected.sort());
  });

  it('under the whole song', () => {
    expect(layoutOf(withLoops(remixWith([['l0', 16, 8, 2]]), [beat]))).toContain('1: beat 0-32');
  });

  it('in the loop region, on a multiple of its own length', () => {
    const looping = applied(remixWith([['l0', 0, 8, 4]]), setRegion({ startBar: 10, endBar: 14 }));
    expect(layoutOf(withLoops(looping, [beat, bass])).slice(1)).toEqual(['1: beat 10-14', '2: bass 8-16']);
  });

  it('after itself, not on top of itself', () => {
    expect(layoutOf(withLoops(createRemix(), [beat, bass, beat]))).toEqual([
      '0: beat 0-8',
      '0: beat 8-16',
      '1: bass 0-8',
    ]);
  });

  it('in a lane that is not muted', () => {
    expect(layoutOf(withLoops(applied(createRemix(), setLane(0, { muted: true })), [beat]))).toEqual([
      '1: beat 0-8',
    ]);
  });

  it('in the last gap that fits, and else nowhere', () => {
    const walls = Array.from({ length: 7 }, (_, lane) => [[`l${lane}`, 0, 8, 8]]);
    const crowded = remixWith(...walls, [['l7', 0, 1, 61]]);
    expect(layoutOf(withLoops(crowded, [beat]))).toContain('7: beat 61-63');
    expect(adding(bass)(crowded)).toBe('noRoom');
  });
});

describe('the caps', () => {
  const full = withLoops(createRemix(), many.slice(0, 16));

  it('acceptance check 2: a seventeenth loop is refused, but not one that is held already', () => {
    expect(adding(many[16])(full)).toBe('tooManyLoops');
    expect(loopIdsOf(withLoops(full, [many[0]])).size).toBe(16);
  });

  it('has room again once a loop is deleted', () => {
    const lighter = applied(full, deleteClip(full.lanes[0].clips[0].id));
    expect(loopIdsOf(withLoops(lighter, [many[16]]))).toContain('l16');
  });

  it('takes exactly 120 MB, counts a loop once, and refuses one byte more', () => {
    const brimming = withLoops(createRemix(), [heavy[0], heavy[1], heavy[1]]);
    expect(adding(heavy[2])(brimming)).toBe('tooMuchAudio');
  });
});

describe('the auto key', () => {
  const remix = applied(createRemix(), adding(beat), adding(bass, 'first'), adding(lead, 'second'));

  it('stays with the first pitched loop however its clip moves, also after saving', () => {
    const moved = applied(remix, moveClip('first', 7, 40), moveClip('second', 0, 8));
    expect(soundingKey(remixSchema.parse(JSON.parse(JSON.stringify(moved))), catalogue)).toBe('A minor');
  });

  it('passes to the next loop when that one is deleted, and stays there when it is added again', () => {
    expect(soundingKey(applied(remix, deleteClip('first'), adding(bass)), catalogue)).toBe('D major');
  });

  it('is that of the topmost pitched loop in a document that lists no order, and then holds too', () => {
    const written = remixWith([['lead', 8, 4]], [['bass', 0, 4]]);
    expect(soundingKey(written, catalogue)).toBe('D major');
    expect(soundingKey(applied(written, moveClip('lead', 5, 8)), catalogue)).toBe('D major');
  });
});
