import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedPhone } from '../../../tests/durability/support/phoneStore';
import { remixOfTone } from '../../../tests/durability/support/samples';
import { launchApp } from '../../../tests/jest/launchApp';
import { findButton, findText, press, until } from '../../../tests/jest/steps';

const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');
const pressAndroidBack = () => act(() => modals()[0].props.onRequestClose());

beforeEach(async () => {
  seedPhone(remixOfTone('Tune', 'noon/chords'));
  await launchApp();
  await press('My Remixes');
});

test('a dialog over a sheet shares its Modal, takes Back first, and leaves none behind', async () => {
  await press('Options for Tune', 'Rename Tune');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Other');
  await pressAndroidBack();
  await findText('Leave without renaming?');
  expect(modals()).toHaveLength(1);
  expect(screen.queryByLabelText('Title')).toBeNull();

  await pressAndroidBack();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Other');
  await press('Close', 'Leave');
  await until(() => expect(modals()).toHaveLength(0));
});

test('Rec and Stop answer a gesture, which any finger makes, and its touch is not a second press', async () => {
  const touch = { nativeEvent: { changedTouches: [{}] } };
  await press('Open Tune');
  for (const [name, next] of [
    ['Play', 'Stop'],
    ['Stop', 'Play'],
    ['Record', 'Finish recording'],
  ]) {
    const button = await findButton(name);
    await act(() => fireGestureHandler(getByGestureTestId(name)));
    await fireEvent.press(button, touch);
    await findButton(next);
  }
});

test('a sheet that the keyboard has made shorter scrolls to its focused field', async () => {
  await press('Options for Tune', 'Rename Tune');
  const field = { measureLayout: (_content, tell) => tell(0, 300) };
  const spies = [
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field),
    jest.spyOn(ScrollView.prototype, 'getInnerViewRef').mockReturnValue({}),
  ];
  const [scroller] = modals()[0].queryAll(({ type }) => type === 'RCTScrollView');
  await fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 268 });
  spies.forEach((spy) => spy.mockRestore());
});
