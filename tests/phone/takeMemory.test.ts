// Alone in its file, and so in its process: another test's garbage, freed meanwhile, would hide a leak.
import { expect, test } from 'vitest';
import { peakOf, startPerformance } from './performance';

const MB = 1e6;

test('ten minutes of playing and recording leave memory flat', async () => {
  const { phone, output, events, send, moveEffects } = await startPerformance();
  const perform = async (minutes: number) => {
    for (let second = 0; second < minutes * 60; second += 10)
      expect(peakOf((await phone.listen(10)).left)).toBeGreaterThan(0.1);
  };
  await output.openTake('long.flac');
  moveEffects(0);
  send({ type: 'startTake' });

  await perform(1);
  const afterOneMinute = await phone.heldBytes();
  await perform(9);
  await expect.poll(phone.heldBytes).toBeLessThan(afterOneMinute + 3 * MB);
  await phone.listen(1);
  expect(events).toContainEqual({ type: 'takeEnded', frames: 600 * 48_000 });
});
