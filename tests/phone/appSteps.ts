import { phone } from '../jest/phone';
import { findButton, press, until } from '../jest/steps';

/** The session of the app that is running now. */
export const audio = () => jest.requireActual('@/features/runtime/services').services().audio;

export const isSilent = async () => (await phone.listen(0.5)).every((sample) => sample === 0);

export const hearsSound = () => until(async () => expect(await isSilent()).toBe(false));

export async function play(): Promise<void> {
  await press('Play');
  await findButton('Stop');
  await hearsSound();
}
