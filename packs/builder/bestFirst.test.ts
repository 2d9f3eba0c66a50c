import { expect, test } from 'vitest';
import { bestFirst } from './bestFirst';
import { range } from './statistics';
import { fourOf, hat, kick, note, played, rest } from './testing/signals';
import { notesIn } from './writePack';

function loop(name: string, part, voices = [fourOf(kick)]) {
  const draft = { name, file: name, part, bars: voices.length as 1, sound: [played(voices)] };
  return { ...draft, notes: notesIn(draft) };
}
const namesOf = (loops) => loops.map(({ name }) => name);

test('the first twelve are balanced over the parts, however many beats there are', () => {
  const parts = [...Array(12).fill('beat'), ...range(3).flatMap(() => ['bass', 'lead', 'vocal', 'fx'])];
  const ordered = bestFirst(
    [],
    parts.map((part, index) => loop(`${index}`, part)),
  );
  const count = (part: string) => ordered.slice(0, 12).filter((other) => other.part === part).length;
  expect(['beat', 'bass', 'lead', 'vocal', 'fx'].map(count)).toEqual([3, 2, 3, 2, 2]);
  expect(ordered).toHaveLength(parts.length);
});

test('a loop that starts with a rest goes last, and one that clashes gives way', () => {
  const loops = [
    loop('late', 'bass', [rest, fourOf(note(55))]),
    loop('bass', 'bass', [fourOf(note(55))]),
    loop('sour', 'lead', [fourOf(note(466.2))]),
    loop('sweet', 'lead', [fourOf(note(440))]),
  ];
  expect(namesOf(bestFirst([], loops))).toEqual(['bass', 'sweet', 'sour', 'late']);
});

test('a kick is joined by hats before another kick, and the artist’s own loops stay ahead', () => {
  const loops = [loop('thud', 'beat'), loop('hats', 'beat', [fourOf(hat)])];
  expect(namesOf(bestFirst([loop('mine', 'beat')], loops))).toEqual(['mine', 'hats', 'thud']);
});
