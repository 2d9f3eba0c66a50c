import { serverUrl } from '../device/serverUrl';
import { createTakeFiles } from '../files/createTakeFiles';
import { createHttp } from './http/createHttp';
import { sendFile } from './http/sendFile';
import { links } from './links/links';
import { createMastodon } from './mastodon/createMastodon';
import { createOwnServer } from './ownServer/createOwnServer';
import { createSecrets } from './secrets/createSecrets';
import { openSignInWindow } from './signIn/openSignInWindow';
import { createSoundCloud } from './soundCloud/createSoundCloud';

export function createOnline() {
  const takes = createTakeFiles();
  const tools = { http: createHttp(takes, sendFile), secrets: createSecrets(), openSignInWindow };
  return {
    server: createOwnServer(serverUrl(), tools, takes),
    mastodon: createMastodon(tools, takes),
    soundCloud: createSoundCloud(serverUrl(), tools),
    links,
  };
}
