import { expect, it } from 'vitest';
import { distinctTitle, friendlyTitle } from './defaultTitle';

it('never gives a title twice, even after the friendly ones run out', () => {
  const taken = new Set<string>();
  for (let count = 0; count < 400; count++) taken.add(friendlyTitle(taken));
  expect(taken.size).toBe(400);
});

it('numbers a title that is taken, and cuts a long one between characters', () => {
  expect(distinctTitle('Sodium', ' remix', new Set(['Sodium remix']))).toBe('Sodium remix 2');
  expect(distinctTitle('🎹'.repeat(60), ' remix', new Set())).toBe(`${'🎹'.repeat(54)} remix`);
});
