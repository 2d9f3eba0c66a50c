import { expect, it } from 'vitest';
import { layoutProblems } from './layout';
import { remixWith } from './testing/remixes';

it('finds nothing wrong with clips that touch, in any order, or end on the last bar', () => {
  expect(
    layoutProblems(
      remixWith(
        [
          ['b', 4, 4],
          ['a', 0, 4],
          ['c', 56, 8],
        ],
        [['d', 0, 4]],
      ),
    ),
  ).toEqual([]);
});

it('names every clip that overlaps another or runs past the end', () => {
  expect(
    layoutProblems(
      remixWith(
        [],
        [
          ['a', 0, 8],
          ['b', 1, 1],
          ['c', 6, 2],
          ['d', 60, 8],
        ],
      ),
    ).map(({ path, cause }) => `${path[0]}[${path[1]}]: ${cause}`),
  ).toEqual([
    'lanes[1]: "b" at bars 1 to 1 overlaps "a" at bars 0 to 7',
    'lanes[1]: "c" at bars 6 to 7 overlaps "a" at bars 0 to 7',
    `lanes[1]: "d" at bars 60 to 67 runs past the song's 64 bars`,
  ]);
});
