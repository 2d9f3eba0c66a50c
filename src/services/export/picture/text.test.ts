import { expect, test } from 'vitest';
import { fitText } from './text';

/** Each character, as a reader counts them, is as wide as the font is tall. */
const ruler = {
  font: '',
  measureText: (text: string) => ({
    width: [...new Intl.Segmenter().segment(text)].length * Number(/(\d+)px/.exec(ruler.font)![1]),
  }),
};
const fit = (text: string) => fitText(ruler, text, { family: 'Any', sizes: [20, 10], width: 100, lines: 2 });

test('text shrinks before it is cut, and its lines are evened out', () => {
  expect(fit('Night').font).toContain('20px');
  expect(fit('one two six a b')).toMatchObject({
    lines: ['one two', 'six a b'],
    font: expect.stringContaining('10px'),
  });
});

test('what cannot fit is cut between whole emoji', () => {
  const family = '👨‍👩‍👧';
  expect(fit(family.repeat(30)).lines).toEqual([family.repeat(10), `${family.repeat(9)}…`]);
});

test('the first letter decides the direction', () => {
  expect(['2 שלום mix', 'mix שלום', '🔥 ليل'].map((text) => fit(text).direction)).toEqual([
    'rtl',
    'ltr',
    'rtl',
  ]);
});
