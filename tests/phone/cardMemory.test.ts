// Alone in its file, and so in its process, whose threads it counts. It forces no collection.
import { expect, test } from 'vitest';
import { phoneWithSong } from './performance';

/** Each sound card has about ten threads. */
const TWO_CARDS = 20;

test('sound cards that were closed leave no threads behind', async () => {
  const { phone } = await phoneWithSong();
  const output = phone.app.createOutput(() => {});
  const atFirst = phone.threadCount();
  for (let interruption = 0; interruption < 40; interruption++) {
    await output.resume();
    await phone.listen(0.05);
    await phone.leaveApp();
    await phone.listen(0.2);
    expect(phone.threadCount() - atFirst).toBeLessThanOrEqual(TWO_CARDS);
  }
});
