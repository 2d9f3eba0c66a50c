import fc from 'fast-check';
import { expect, test } from 'vitest';
import { composePost } from './post';

const CREDIT = 'A remix of music by Test Artist, made with Music Remix.';

test('whatever is typed and whatever the limit, the post ends with the whole credit', () => {
  const text = (maxLength: number) => fc.string({ unit: 'binary', maxLength });
  fc.assert(
    fc.property(text(600), text(60), fc.integer({ min: 20, max: 600 }), (words, title, limit) => {
      const post = composePost(words, title, CREDIT, limit);
      expect(post.text.endsWith(CREDIT)).toBe(true);
      expect(post.text.startsWith(words.trim())).toBe(true);
      expect(post.room).toBe(limit - [...post.text].length);
    }),
    { seed: 8 },
  );
});

test('under a small limit the title gives way', () => {
  expect(composePost('', 'Night drive', CREDIT, CREDIT.length + 9)).toMatchObject({
    text: `“Night…”\n${CREDIT}`,
    room: 0,
  });
});

test('a link counts as 23 characters', () => {
  const room = (words: string) => composePost(words, 'Take', CREDIT, 500).room;
  expect(room(`https://example.com/${'a'.repeat(200)}`)).toBe(room('a'.repeat(23)));
});

test('a title mentions nobody', () => {
  expect(composePost('', 'For @ada@example.com', CREDIT, 500).text).not.toMatch(/@\w/);
});
