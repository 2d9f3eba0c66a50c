// What a person does, for tests that run the whole app.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Only catches a hang, even on a loaded machine. */
const PATIENCE = { timeout: 30_000, interval: 10 };

export const until = (check: () => unknown) => waitFor(check, PATIENCE);
export const findButton = (name: string | RegExp) => screen.findByRole(/^(button|tab)$/, { name }, PATIENCE);
export const findText = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);

/** Presses each button in turn, once it shows. */
export async function press(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await fireEvent.press(await findButton(name));
}

/** From the Library, adds loops of one track of fakes/smallPack.ts, and goes to the Studio. */
export async function addLoops(track: string, loops: string[]): Promise<void> {
  await press(new RegExp(`^${track},`));
  for (const loop of loops) await press(`Add to remix: ${track} ${loop}`);
  await press('Open Studio');
}
