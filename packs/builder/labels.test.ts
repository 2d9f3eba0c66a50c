import { expect, test } from 'vitest';
import { withLabels } from './labels';

test.each([
  ['Kick', undefined],
  ['Backing Vocals 3 (2)', 'Backing 3.2'],
  ['Glitch Hi-Hats', 'Glitch Hats'],
  ['Wait for the Light', 'Wait'],
  ['Schlagzeugaufnahme 2', 'Schlagzeu… 2'],
])('%s is labelled %s', (name, label) => expect(withLabels([{ name }])[0]).toEqual({ name, label }));

test('no two pads of a track read the same, and the artist’s own label stands', () => {
  const loops = [
    { name: 'Backing Vocals Outro' },
    { name: 'Backing Vocals Bridge' },
    { name: 'Choir', label: 'Backing' },
  ];
  expect(withLabels(loops).map(({ label }) => label)).toEqual(['Backing 2', 'Backing 3', 'Backing']);
});
