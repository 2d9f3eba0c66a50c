// The features that upload, on real clients and a real server, over lines that can be broken.
import { onTestFinished } from 'vitest';
import { createMastodon } from '@/services/online/mastodon/createMastodon';
import { createOwnServer } from '@/services/online/ownServer/createOwnServer';
import { createSoundCloud } from '@/services/online/soundCloud/createSoundCloud';
import { faultyLine } from '@/services/online/testing/faultyLine';
import { startMastodonStandIn } from '@/services/online/testing/mastodonStandIn';
import { testDevice } from '@/services/online/testing/testDevice';
import { storageOn } from '@/services/storage/Storage';
import { memoryStore } from '@/services/storage/testing/memoryStore';
import type { TestServer } from '../../../../server/testing/startTestServer';
import { SHORT_TAKE } from '../../../../server/testing/takes';
import { aboutQuery } from '../../accounts/about';
import { queryClient } from '../../accounts/queryClient';
import { loadCatalogue } from '../../catalogue/catalogue';
import { startContest } from '../../contest/startContest';
import { recordings } from '../../recordings/recordings';
import { beginLaunch } from '../../runtime/services';
import { startSharing } from '../../sharing/startSharing';

export async function launchOnline(server: TestServer) {
  const mastodon = await startMastodonStandIn();
  const [line, mastodonLine] = await Promise.all([faultyLine(server.url), faultyLine(mastodon.url)]);
  onTestFinished(() => Promise.all([line.stop(), mastodonLine.stop(), mastodon.stop()]));
  const { tools, takes, addTake } = testDevice(server.url);
  const online = {
    server: createOwnServer(line.url, tools, takes),
    mastodon: createMastodon(tools, takes),
    soundCloud: createSoundCloud(server.url, tools),
  };
  const packSource = { readPack: async () => ({ artist: 'Artist', tracks: [] }) };
  beginLaunch({ online, packSource, storage: storageOn(memoryStore()) });
  await Promise.all([loadCatalogue(), startSharing(), startContest()]);
  const about = await queryClient().fetchQuery(aboutQuery);

  const recording = {
    id: 'night',
    remixId: null,
    title: 'Night drive',
    fileUri: addTake(SHORT_TAKE),
    durationMs: 1000,
    createdAt: new Date().toISOString(),
    status: 'saved' as const,
  };
  await recordings.put(recording.id, recording);
  return { online, about, recording, line, mastodon, mastodonLine };
}
