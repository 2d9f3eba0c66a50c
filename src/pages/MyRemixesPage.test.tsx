import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fireEvent, screen } from '@testing-library/react-native';
import { seedPhone, storedFileNames, storedOfKind } from '../../tests/durability/support/phoneStore';
import { remixOfTone, statedFrames, storedRecording, together } from '../../tests/durability/support/samples';
import { launchApp } from '../../tests/jest/launchApp';
import { phone } from '../../tests/jest/phone';
import { recordUntil } from '../../tests/jest/recordUntil';
import { findButton, findText, press, until } from '../../tests/jest/steps';

const appServices = () => jest.requireActual('@/features/runtime/services').services();

async function openMyRemixes(): Promise<void> {
  seedPhone(together(remixOfTone('Tune', 'noon/chords'), storedRecording('Take', 10, { remixId: 'Tune' })));
  await launchApp();
  await press('My Remixes');
}

test('a recording outlives its remix, and is renamed, sent as a tagged file and deleted', async () => {
  await openMyRemixes();
  await press('Options for Tune', 'Delete Tune', 'Delete remix', 'Rename Take');
  await fireEvent.changeText(screen.getByLabelText('Title'), ' Été / 夜 [VIP] 100% ');
  await press('Save', 'Save or send file');
  await until(() => expect(phone.sharedUris).toHaveLength(1));
  expect(storedOfKind('remix')).toEqual([]);
  expect(storedOfKind('recording')).toMatchObject([{ title: 'Été / 夜 [VIP] 100%', remixId: null }]);

  const path = fileURLToPath(phone.sharedUris[0]);
  expect(path).toMatch(/\/Été 夜 \[VIP] 100%\.flac$/);
  expect(statedFrames(readFileSync(path))).toBe(480_000);
  expect(readFileSync(path, 'utf8')).toMatch(
    /TITLE=Été \/ 夜 \[VIP] 100%.*ARTIST=Test Artist.*COMMENT=A remix of music by/s,
  );

  await press('Delete Été / 夜 [VIP] 100%', 'Delete recording');
  await findText('No remixes yet');
  expect(storedFileNames()).toEqual([]);
});

test('a recording seeks, keeps the screen awake, and takes turns with previews and calls', async () => {
  await openMyRemixes();
  const { audio } = appServices();
  const { loop } = jest.requireActual('@/features/catalogue/catalogue').catalogue().entries.get('noon/kick');
  await audio.startPreview(loop, 0);
  for (let step = 0; step < 10; step++) {
    await fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await press('Play Take');
  await until(() => expect(phone.sound.playingFile).toBeDefined());
  expect(phone.sound.playingFile.currentTime).toBeGreaterThanOrEqual(2);
  expect(audio.state.previewLoopId).toBeNull();
  expect(phone.awakeTags.size).toBe(1);

  await audio.startPreview(loop, 0);
  await until(() => expect(phone.sound.playingFile).toBeUndefined());
  await press('Play Take');
  await until(() => expect(phone.sound.playingFile).toBeDefined());
  phone.ring();
  await findButton('Play Take');
  await until(() => expect(phone.awakeTags.size).toBe(0));
});

test('a take begins and ends with a tap for the finger, and shows here while it runs', async () => {
  const tap = process.env.EXPO_OS === 'ios' ? 'medium' : 'long-press';
  await openMyRemixes();
  await press('Open Tune');
  await recordUntil(0.1);
  expect(phone.haptics).toEqual([tap]);

  await press('My Remixes');
  await findText('Recording now');
  await press('Studio', 'Finish recording');
  expect(phone.haptics).toEqual([tap, tap]);
  await phone.listen(3);
  await press('Save');
  await findButton('Play Tune recording');
  expect(screen.queryByText('Recording now')).toBeNull();
});
