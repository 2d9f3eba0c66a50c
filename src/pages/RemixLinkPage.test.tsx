import { Linking } from 'react-native';
import { APP_SCHEME } from '@/config/publisher';
import { createRemix } from '@/services/core/remix/schema';
import { linkTextOf } from '@/services/remixLink/linkText';
import { storedOfKind } from '../../tests/durability/support/phoneStore';
import { launchApp } from '../../tests/jest/launchApp';
import { findButton, findText, press, until } from '../../tests/jest/steps';

const linkTo = (title: string) => {
  const clips = [{ loopId: 'dawn/bass', loopBars: 4, startBar: 0, bars: 8 }];
  return `${APP_SCHEME}://#${linkTextOf(createRemix({ title, bpm: 128, lanes: [{ clips }] }))}`;
};

test('a link opens the phone app, also while it runs, and only Remix it stores the remix', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(linkTo('First'));
  await launchApp();
  await findText('First');
  await press('Play');
  await findButton('Stop');
  expect(storedOfKind('remix')).toEqual([]);

  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  listeners.forEach((listener) => listener({ url: linkTo('Second') }));
  await findText('Second');
  await press('Remix it');
  await findButton('Record');
  await until(() => expect(storedOfKind('remix')).toMatchObject([{ title: 'Second' }]));
});
