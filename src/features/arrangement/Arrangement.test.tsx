import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../../../tests/jest/launchApp';
import { phone } from '../../../tests/jest/phone';
import { addLoops, findButton, findText, press, until } from '../../../tests/jest/steps';

const LANE_HEIGHT = 50;
/** A short song opens with sixteen bars in view. */
const BAR_WIDTH = 20;
const GESTURES = [
  'grid pan',
  'grid tap',
  'grid pick up',
  'grid hold',
  'grid pinch',
  'moves pan',
  'moves hold',
  'ruler pan',
  'ruler tap',
];

// The helpers load the testing library again after each launch, when it is too late for it to add its hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
const gestures = () => jest.requireActual('react-native-gesture-handler/jest-utils');
const spot = (lane: number, bar: number) => ({ x: bar * BAR_WIDTH, y: (lane + 0.5) * LANE_HEIGHT });

async function layOutGrid() {
  await findButton('Add loops');
  const layout = { width: 16 * BAR_WIDTH, height: 8 * LANE_HEIGHT };
  await fireEvent(screen.getByTestId('grid'), 'layout', { nativeEvent: { layout } });
  const { barWidth, viewSize, fitSong } = jest.requireActual('./grid/viewport/viewport').viewport();
  await until(() => expect(viewSize.get().width).toBe(layout.width));
  fitSong(0, 0);
  await until(() => expect(barWidth.get()).toBe(BAR_WIDTH));
  await until(() => expect(screen.getByLabelText('Arrangement')).not.toBeBusy());
  await screen.findByLabelText('Playhead');
  await screen.findByLabelText('Mute lane 1');
}

async function openStudioWith(loopNames: string[]) {
  await launchApp();
  await addLoops('Dawn', loopNames);
  await layOutGrid();
}

/** Each clip as a screen reader says it, without the track. */
const expectClips = (labels: string[]) =>
  until(() => {
    const said = screen.queryAllByTestId('clip').map(({ props }) => props['aria-label']);
    expect(said.map((label) => label.replace(/^Dawn |, Dawn/g, ''))).toEqual(labels);
  });

const findLaneName = (name: string) =>
  until(() => screen.getAllByText(name, { includeHiddenElements: true }));

const act = (element, actionName: string) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

/** Puts a finger down and rests it there until the given long press has begun. */
function restOn(at: { x: number; y: number }, longPress: 'grid pick up' | 'grid hold') {
  const [pan, held] = ['grid pan', longPress].map((id) => gestures().createGestureController(id));
  pan.begin(at);
  held.begin(at);
  held.activate(at);
  return { pan, held };
}

test('acceptance check 3: a clip dragged onto another snaps to the next free bar, with a tap for the finger', async () => {
  await openStudioWith(['Bass', 'Chords']);
  await act(await findButton(/^Dawn Bass/), 'shorten');
  await expectClips(['Bass, lane 1, bars 1 to 4', 'Chords, lane 2, bars 1 to 8']);
  const haptic = jest.spyOn(jest.requireActual('../runtime/services').services().device, 'haptic');

  const { pan } = restOn(spot(1, 1), 'grid pick up');
  pan.activate({ ...spot(1, 2), numberOfPointers: 1 });
  pan.update({ ...spot(0, 3), numberOfPointers: 1 });
  await until(() => expect(haptic).toHaveBeenCalledWith('snap'));
  pan.end(spot(0, 3));
  await expectClips(['Bass, lane 1, bars 1 to 4', 'Chords, lane 1, bars 5 to 12']);

  await press('Undo');
  await expectClips(['Bass, lane 1, bars 1 to 4', 'Chords, lane 2, bars 1 to 8']);
});

test('a touch that the system takes away neither moves nor deletes, and one that lifts deletes', async () => {
  await openStudioWith(['Kick']);
  const dragging = restOn(spot(0, 1), 'grid pick up');
  dragging.pan.activate({ ...spot(3, 5), numberOfPointers: 1 });
  await until(() => screen.getByTestId('ghost', { includeHiddenElements: true }));
  dragging.pan.cancel(spot(3, 5));
  await until(() => expect(screen.queryByTestId('ghost', { includeHiddenElements: true })).toBeNull());

  const interrupted = restOn(spot(0, 3), 'grid hold');
  await findText('Lift to delete');
  interrupted.held.cancel();
  await until(() => expect(screen.queryByText('Lift to delete')).toBeNull());
  await expectClips(['Kick, lane 1, bars 1 to 8']);

  restOn(spot(0, 3), 'grid hold').held.end();
  await findText('Deleted Dawn Kick.');
  await expectClips([]);
});

test('the offer to undo a delete goes with the next edit, which it would undo instead', async () => {
  await openStudioWith(['Kick', 'Bass']);
  await act(await findButton(/^Dawn Kick/), 'delete');
  await findText('Deleted Dawn Kick.');
  await act(await findButton(/^Dawn Bass/), 'later');
  await until(() => expect(screen.queryByText('Deleted Dawn Kick.')).toBeNull());
});

test('a screen reader alone adds, moves, resizes and deletes a clip, sets the loop, and records', async () => {
  await launchApp();
  await press('Studio', 'New remix');
  await layOutGrid();
  await press('Add loops', 'Add to remix: Dawn Kick', 'Add to remix: Dawn Bass', 'Done');
  for (const action of ['later', 'down', 'lengthen']) await act(await findButton(/^Dawn Bass/), action);
  await expectClips(['Kick, lane 1, bars 1 to 8', 'Bass, lane 3, bars 2 to 13']);
  await act(await findButton(/^Dawn Bass/), 'activate');
  await press('Move earlier', 'Close');
  await act(await findButton(/^Dawn Kick/), 'delete');
  await expectClips(['Bass, lane 3, bars 1 to 12']);

  await act(screen.getByLabelText('Playhead'), 'loopEnd');
  await findButton('Clear the loop region, bar 1');

  await press('Record');
  await findButton('Stop');
  expect((await phone.listen(1)).some((sample) => sample !== 0)).toBe(true);
  await press('Stop');
  await findButton('Discard');
});

test('a lane keeps the name of the part that fills most of it, whatever comes first', async () => {
  await openStudioWith(['Bass', 'Kick']);
  await act(await findButton(/^Dawn Bass/), 'duplicate');
  await act(await findButton(/^Dawn Bass.* 1 to 8/), 'delete');
  await act(await findButton(/^Dawn Kick/), 'shorten');
  await act(await findButton(/^Dawn Kick/), 'up');
  await findLaneName('Lane 2');
  await findLaneName('Bass');
});

test("the Studio renames the remix, and a lane's name, mute and solo outlast a restart", async () => {
  await openStudioWith(['Kick']);
  const finger = gestures().createGestureController('Mute lane 1');
  finger.begin();
  finger.activate();
  finger.end();
  await press(/^Rename /);
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Night drive');
  await press('Save', 'Mixer');
  await fireEvent.changeText(await screen.findByLabelText('Name of lane 1'), 'Drums');
  await press('Close');
  await act(screen.getByLabelText('Mute lane 2'), 'held');
  await jest.requireActual('../remix/saved/autosave').saveNow();

  await launchApp();
  await press('Studio');
  await findButton('Rename Night drive, 8 bars · 0:15');
  await layOutGrid();
  await findLaneName('Drums');
  for (const name of ['Mute lane 1', 'Solo lane 2'])
    expect(screen.getByRole('switch', { name })).toBeChecked();
});

/** The plain functions that a worklet, or any that it reaches, calls itself. On a phone each such call would crash. */
function plainCallsOf(worklet, seen = new Set()): string[] {
  if (seen.has(worklet)) return [];
  seen.add(worklet);
  const { code } = worklet.__initData;
  const names = /\[([\w,]+)\]=this.__closure/.exec(code)?.[1].split(',') ?? [];
  return names.flatMap((name, index) => {
    const captured = worklet.__closure[index];
    if (typeof captured !== 'function' || !new RegExp(`\\b${name}\\(`).test(code)) return [];
    return captured.__workletHash ? plainCallsOf(captured, seen) : [name];
  });
}

test('every gesture runs on the UI thread and calls only worklets there', async () => {
  await openStudioWith(['Kick']);
  const callbacks = GESTURES.flatMap((id) =>
    Object.entries<any>(gestures().getByGestureTestId(id).config).filter(([name]) => /^on[A-Z]/.test(name)),
  );
  expect(callbacks.length).toBeGreaterThan(GESTURES.length);
  expect(callbacks.filter(([, callback]) => !callback.__workletHash)).toEqual([]);
  // The library provides that one on the UI thread.
  expect(new Set(callbacks.flatMap(([, callback]) => plainCallsOf(callback)))).toEqual(
    new Set(['scheduleOnRN']),
  );
});
