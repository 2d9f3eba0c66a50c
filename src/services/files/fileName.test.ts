import { expect, test } from 'vitest';
import { fileNameFor } from './fileName';

test.each([
  ['Été 夜 🎧', 'Été 夜 🎧'],
  ['../../etc/passwd', 'etc passwd'],
  ['A: B?\r\n"C"\0', 'A B C'],
  ['mix\u202Ecalf.exe', 'mix calf.exe'],
  ['...', 'Remix'],
  ['CON', 'Remix CON'],
])('%j is saved as %j', (title, name) => expect(fileNameFor(title)).toBe(name));
