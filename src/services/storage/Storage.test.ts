import { expect, test } from 'vitest';
import { z } from 'zod';
import { storageOn } from './Storage';
import { memoryStore } from './testing/memoryStore';

const note = {
  name: 'note',
  noun: 'note',
  schema: z.object({ text: z.string(), stars: z.int() }),
  migrations: [({ words }) => ({ text: words }), (older) => ({ ...older, stars: 0 })],
};

function notesOn(texts: Record<string, string> = {}) {
  const keyValues = memoryStore(texts);
  return { keyValues, notes: storageOn(keyValues).collection(note) };
}

test('an older record is migrated as it is read, and stays as it was until it is changed', async () => {
  const texts = {
    'note/a': '{"version":1,"words":"Hi"}',
    'note/b': '{"version":2,"text":"Ho"}',
    'notes/c': '{}',
  };
  const { keyValues, notes } = notesOn(texts);
  expect(Object.fromEntries(await notes.list())).toEqual({
    a: { value: { text: 'Hi', stars: 0 } },
    b: { value: { text: 'Ho', stars: 0 } },
  });
  expect(Object.fromEntries(keyValues.texts)).toEqual(texts);

  await notes.update('a', (value) => ({ ...value, stars: 5 }));
  expect(keyValues.texts.get('note/a')).toBe('{"version":3,"text":"Hi","stars":5}');
});

test.each([
  ['', 'damaged'],
  ['null', 'damaged'],
  ['{"version":3,"text":"Hi","st', 'damaged'],
  ['{"text":"Hi","stars":1}', 'damaged'],
  ['{"version":3,"text":"Hi","stars":"many"}', 'damaged'],
  ['{"version":4,"text":"Hi","stars":1}', 'newer'],
])('%j reads as %s, and is never written over', async (text, flaw) => {
  const { keyValues, notes } = notesOn({ 'note/a': text });
  expect(await notes.read('a')).toMatchObject({ flaw });
  await notes.update('a', () => ({ text: 'New', stars: 1 }));
  expect(await notes.replace('a', null, { text: 'New', stars: 1 })).toBe('conflict');
  expect(keyValues.texts.get('note/a')).toBe(text);
});

test('a value that could not be read back is refused, and the last good one stays', async () => {
  const { notes } = notesOn();
  const stamp = await notes.replace('a', null, { text: 'Good', stars: 1 });
  await expect(notes.replace('a', stamp, { text: 'Bad', stars: NaN })).rejects.toThrow();
  expect(await notes.read('a')).toEqual({ value: { text: 'Good', stars: 1 }, stamp });
});

test('replace gives way to a write that it has not seen', async () => {
  const { notes } = notesOn();
  const first = await notes.replace('a', null, { text: 'First', stars: 1 });
  await notes.replace('a', first, { text: 'Second', stars: 1 });
  expect(await notes.replace('a', first, { text: 'Stale', stars: 1 })).toBe('conflict');
  expect((await notes.read('a'))?.value?.text).toBe('Second');
});
