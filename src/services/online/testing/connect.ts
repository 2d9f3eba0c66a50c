// Each client, signed in to its service over a line that can be broken.
import type { TestContext } from 'vitest';
import type { TestServer } from '../../../../server/testing/startTestServer';
import { createMastodon } from '../mastodon/createMastodon';
import { createOwnServer } from '../ownServer/createOwnServer';
import { createSoundCloud } from '../soundCloud/createSoundCloud';
import { faultyLine } from './faultyLine';
import { startMastodonStandIn } from './mastodonStandIn';
import type { startSoundCloudStandIn } from './soundCloudStandIn';
import { never, testDevice } from './testDevice';

type Cleanup = Pick<TestContext, 'onTestFinished'>;
export type SoundCloudStandIn = Awaited<ReturnType<typeof startSoundCloudStandIn>>;

async function lineTo(url: string, { onTestFinished }: Cleanup) {
  const line = await faultyLine(url);
  onTestFinished(line.stop);
  return line;
}

export async function connectMastodon(context: Cleanup, settings = {}) {
  const standIn = await startMastodonStandIn(settings);
  context.onTestFinished(standIn.stop);
  const line = await lineTo(standIn.url, context);
  const device = testDevice();
  const client = createMastodon(device.tools, device.takes);
  const profile = await client.signIn(line.url, never());
  return { ...device, client, profile, line, standIn };
}

/** `line` leads to SoundCloud's API, and `brokerLine` to our server, which must be set up for the stand-in. */
export async function connectSoundCloud(context: Cleanup, server: TestServer, standIn: SoundCloudStandIn) {
  const [line, brokerLine] = await Promise.all([lineTo(standIn.url, context), lineTo(server.url, context)]);
  const device = testDevice(server.url);
  const { soundCloud } = await createOwnServer(server.url, device.tools, device.takes).getAbout();
  const client = createSoundCloud(server.url, {
    ...device.tools,
    http: (host, call) =>
      device.tools.http({ ...host, url: host.url.replace(server.url, brokerLine.url) }, call),
  });
  const profile = await client.signIn({ ...soundCloud, apiUrl: line.url }, never());
  return { ...device, client, profile, line, brokerLine };
}

export async function connectOwnServer(context: Cleanup, server: TestServer) {
  const line = await lineTo(server.url, context);
  const device = testDevice(server.url);
  const client = createOwnServer(line.url, device.tools, device.takes);
  const profile = await client.signIn(never());
  const { hosting } = await client.getAbout();
  return { ...device, client, profile, line, hosting };
}
