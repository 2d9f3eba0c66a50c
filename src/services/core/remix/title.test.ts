import { expect, it } from 'vitest';
import { storedTitleSchema, titleSchema } from './title';

const INVISIBLE = ['\u200b', '\u3164\u2800', '\u202e', '\u0007', '\u200d \ufe0f', '\u{e0041}'];

it.each([
  ['Night\r\ndrive\u0000', 'Night drive'],
  ['\u001b[2JLoud\u0085', '[2JLoud'],
  ['Mix\u202e3pm.exe', 'Mix3pm.exe'],
])('makes one plain line of %j', (typed, kept) => {
  expect(titleSchema.parse(typed)).toBe(kept);
  expect(storedTitleSchema.parse(typed)).toBe(kept);
});

it.each(['👩‍🎤', '❤️', 'می\u200cخواهم', 'Cafe\u0301', '夜'])('keeps %s as it is', (title) => {
  expect(titleSchema.parse(title)).toBe(title);
});

it.each(INVISIBLE)('refuses %j when it is typed, and opens it where 1.0.0 stored it', (title) => {
  expect(titleSchema.safeParse(title).error?.issues[0].message).toBe('Give it a title.');
  expect(storedTitleSchema.parse(title)).toBe('Untitled');
});
