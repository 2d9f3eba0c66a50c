import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slugOf } from './slugs';

test.each([
  ['Night Bus (Dub Mix)', 'night-bus-dub-mix'],
  ['K & SN', 'k-and-sn'],
  ['Déjà Vu', 'deja-vu'],
  ['Déjà Vu'.normalize('NFD'), 'deja-vu'],
  ['Кино', 'kino'],
  ['東京', 'dongjing'],
  ['さくら', 'sakura'],
  ['서울', 'seoul'],
  ['🔥', 'fire'],
  ['../../etc', 'etc'],
  ['!!!', ''],
])('%s gives the id "%s"', (title, id) => expect(slugOf(title)).toBe(id));

test.each(['ليل', 'לילה', 'रात', 'กลางคืน', 'Νύχτα'])('%s gives a usable id', (title) => {
  expect(slugOf(title)).toMatch(/^[a-z-]{2,}$/);
});

test('an id is plain, and is its own id when written into a manifest', () => {
  const holds = fc.property(fc.string({ unit: 'grapheme' }), (title) => {
    const id = slugOf(title);
    return /^[a-z0-9-]*$/.test(id) && slugOf(id) === id;
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});
