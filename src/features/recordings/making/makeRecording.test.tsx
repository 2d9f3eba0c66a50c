import { storedFileNames, storedOfKind } from '../../../../tests/durability/support/phoneStore';
import { launchApp } from '../../../../tests/jest/launchApp';
import { phone } from '../../../../tests/jest/phone';
import { addLoops, findButton, findText, press, until } from '../../../../tests/jest/steps';

test('it needs room, leaves nothing when cancelled, and else opens Review', async () => {
  await launchApp();
  await addLoops('Dawn', ['Kick']);
  phone.disk.freeBytes = 1e6;
  await press('Make recording');
  await findText(/could not be made.*free storage/);

  phone.disk.freeBytes = 1e9;
  const helper = phone.runtimes.named('remix-helper');
  helper.starved = true;
  await press('Make recording');
  await until(() => expect(storedOfKind('recording')).toHaveLength(1));
  expect(phone.awakeTags.size).toBe(1);
  await press('Cancel');
  helper.starved = false;
  await until(() => expect([...storedOfKind('recording'), ...storedFileNames()]).toEqual([]));

  await press('Make recording');
  await findButton('Discard');
  await until(() => expect(storedOfKind('recording')).toMatchObject([{ status: 'unsaved' }]));
  expect(phone.awakeTags.size).toBe(0);
});
