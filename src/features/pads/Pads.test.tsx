import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { launchApp } from '../../../tests/jest/launchApp';
import { phone } from '../../../tests/jest/phone';
import { findButton, press, until } from '../../../tests/jest/steps';

/** The phone's sound moves only while it is listened to. */
const padIs = (name: string, state: string) =>
  until(async () => {
    await phone.listen(0.1);
    expect(screen.getByLabelText(new RegExp(`^Dawn ${name},.*, ${state}$`))).toBeTruthy();
  });

test('two fingers play pads as they land, with a haptic each, and so can a screen reader', async () => {
  await launchApp();
  await press(/^Dawn,/, 'Jam');
  await padIs('Bass', 'playing');

  const fingers = ['voice', 'bass'].map((name) => createGestureController(`Pad dawn/${name}`));
  for (const finger of fingers) finger.begin();
  expect(phone.haptics).toHaveLength(2);
  await padIs('Voice', 'playing');
  await padIs('Bass', 'off');
  for (const finger of fingers) finger.end();

  await fireEvent(await findButton(/^Dawn Bass,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await padIs('Bass', 'playing');
});
