import { describe, expect, it } from 'vitest';
import { deleteClip, duplicateClip, moveClip, resizeClip, stepClip } from './clipRules';
import { applied, layoutOf, remixWith } from './testing/remixes';

describe('moving a clip', () => {
  const remix = remixWith([['a', 0, 4]], [['b', 8, 4]], [['wall', 0, 8, 8]]);

  it('acceptance check 3: four bars dropped at bar 2 of a lane that holds bars 0 to 3 snap to bar 4', () => {
    expect(layoutOf(applied(remix, moveClip('b', 0, 2)))).toEqual(['0: a 0-4', '0: b 4-8', '2: wall 0-64']);
  });

  it('passes over a gap that is too small', () => {
    const gappy = remixWith(
      [
        ['a', 0, 2],
        ['b', 4, 2],
      ],
      [['c', 0, 4]],
    );
    expect(layoutOf(applied(gappy, moveClip('c', 0, 1)))).toContain('0: c 6-10');
  });

  it('may overlap where the clip itself was', () => {
    expect(layoutOf(applied(remix, moveClip('b', 1, 9)))).toContain('1: b 9-13');
  });

  it('stops at the edges of the grid', () => {
    expect(layoutOf(applied(remix, moveClip('b', 99, 99)))).toContain('7: b 60-64');
    expect(layoutOf(applied(remix, moveClip('b', 1, -20)))).toContain('1: b 0-4');
  });

  it('is refused in a full lane, and where the next free bar is far away', () => {
    expect(moveClip('b', 2, 10)(remix)).toBe('taken');
    expect(moveClip('b', 0, 0)(remixWith([['a', 0, 8, 4]], [['b', 0, 4]]))).toBe('taken');
  });

  it('keeps the same remix when the clip ends where it began, or is gone', () => {
    expect(moveClip('b', 1, 8)(remix)).toBe(remix);
    expect(moveClip('gone', 1, 8)(remix)).toBe(remix);
  });

  it('leaves all else the very same objects', () => {
    const moved = applied(remix, moveClip('b', 0, 20));
    expect(moved.lanes[0].clips[0]).toBe(remix.lanes[0].clips[0]);
    expect(moved.lanes[2]).toBe(remix.lanes[2]);
    expect(moved.effects).toBe(remix.effects);
  });
});

describe('stepping a clip', () => {
  const remix = remixWith(
    [
      ['a', 4, 4],
      ['b', 8, 4],
    ],
    [['wall', 0, 8, 8]],
  );

  it('goes one bar, or hops over a neighbour', () => {
    expect(layoutOf(applied(remix, stepClip('b', { bars: 1 })))).toContain('0: b 9-13');
    expect(layoutOf(applied(remix, stepClip('b', { bars: -1 })))).toContain('0: b 0-4');
  });

  it('hops over a taken lane and keeps its bars', () => {
    expect(layoutOf(applied(remix, stepClip('b', { lanes: 1 })))).toContain('2: b 8-12');
  });

  it('is refused at the edges', () => {
    expect(stepClip('a', { lanes: -1 })(remix)).toBe('blocked');
    expect(stepClip('wall', { bars: 1 })(remix)).toBe('blocked');
    expect(stepClip('wall', { bars: -1 })(remix)).toBe('blocked');
  });
});

describe('resizing, duplicating and deleting', () => {
  const remix = remixWith([
    ['a', 0, 4],
    ['b', 14, 4, 2],
  ]);

  it('grows in whole repeats up to the next clip or the last bar, and keeps one repeat', () => {
    expect(layoutOf(applied(remix, resizeClip('a', 9), resizeClip('b', 99)))).toEqual([
      '0: a 0-12',
      '0: b 14-62',
    ]);
    expect(layoutOf(applied(remix, resizeClip('b', -3)))).toContain('0: b 14-18');
  });

  it('puts a copy right after the clip, or in the next gap', () => {
    const copies = ['c', 'd', 'e'].map((id) => duplicateClip('a', id));
    expect(layoutOf(applied(remix, ...copies))).toEqual([
      '0: a 0-4',
      '0: a 4-8',
      '0: a 8-12',
      '0: b 14-22',
      '0: a 22-26',
    ]);
  });

  it('refuses a copy that would pass the last bar', () => {
    expect(duplicateClip('a', 'c')(remixWith([['a', 58, 4]]))).toBe('noRoom');
  });

  it('deletes only that clip', () => {
    expect(layoutOf(applied(remix, deleteClip('a')))).toEqual(['0: b 14-22']);
  });
});
