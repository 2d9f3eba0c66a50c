import { expect, test } from 'vitest';
import { checkReadyForStores, parsePublisher } from './publisher';

const complete = {
  appName: 'Remix',
  bundleId: 'org.label.remix',
  packDir: 'my-pack',
  serverUrl: 'https://remix.example.org',
  appUrl: 'https://play.example.org',
  contactEmail: 'remix@example.org',
  privacyPolicyUrl: 'https://remix.example.org/privacy',
};

test('a server’s address may be typed with a closing slash', () => {
  expect(parsePublisher({ ...complete, serverUrl: 'https://remix.example.org/' })).toEqual(complete);
});

test.each([
  ['bundleId', 'my-app'],
  ['serverUrl', 'http://remix.example.org'],
  ['serverUrl', 'http://localhost.example.org'],
  ['contactEmail', 'nobody'],
  ['serverURL', 'https://remix.example.org'],
])('%s may not be %s, and the error names it', (name, value) => {
  expect(() => parsePublisher({ ...complete, [name]: value })).toThrow(name);
});

test('a store build refuses placeholders, naming each', () => {
  expect(() => checkReadyForStores(complete)).not.toThrow();
  const forTrying = { bundleId: 'example.remix', serverUrl: 'http://localhost:8080', contactEmail: null };
  expect(() => checkReadyForStores(parsePublisher({ ...complete, ...forTrying }))).toThrow(
    'bundleId, contactEmail, serverUrl',
  );
});
