import { msToFrames } from '@/services/core/time/musicalTime';
import { audio } from '../phone/appSteps';
import { phone } from './phone';
import { press, until } from './steps';

/** Ends without a pause, so that whatever the test does next happens at this very moment of the take. */
export async function recordUntil(seconds: number): Promise<void> {
  await press('Record');
  await until(() => expect(audio().takeFrames).toBeGreaterThan(0));
  const framesLeft = () => msToFrames(seconds * 1000) - audio().takeFrames;
  while (framesLeft() > msToFrames(1000)) await phone.listen(0.5);
  while (framesLeft() > 0) phone.pull();
}
