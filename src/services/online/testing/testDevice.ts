import { randomUUID } from 'node:crypto';
import { webRedirectUri } from '../../core/contract/oauth';
import { createHttp } from '../http/createHttp';
import { sendFile } from '../http/sendFile.web';
import type { SessionTools } from '../signIn/createSession';
import type { UploadAttempt } from '../Uploader';
import { sha256 } from './sha256';
import { goThroughSignIn } from './signInPages';

export const CREDIT = 'A remix of music by Test Artist, made with Music Remix.';
export const never = () => new AbortController().signal;

/** What the clients need of a device: takes, a keychain, and a user who signs in when asked. */
export function testDevice(serverUrl = 'http://127.0.0.1') {
  const files = new Map<string, Blob>();
  const keychain = new Map<string, string>();
  const takes = {
    size: async (fileUri: string) => files.get(fileUri)?.size ?? 0,
    body: async (fileUri: string) => files.get(fileUri)!,
  };
  const tools: SessionTools = {
    http: createHttp(takes, sendFile),
    secrets: {
      read: async (key) => keychain.get(key) ?? null,
      write: async (key, secret) => void keychain.set(key, secret),
      remove: async (key) => void keychain.delete(key),
    },
    openSignInWindow(service) {
      const redirectUri = webRedirectUri(serverUrl, service);
      return {
        redirectUri,
        async askForCode({ authorizeUrl, clientId, scopes }, _signal, relayUri) {
          const codeVerifier = randomUUID() + randomUUID();
          const query = new URLSearchParams({
            response_type: 'code',
            client_id: clientId,
            redirect_uri: relayUri ?? redirectUri,
            scope: scopes.join(' '),
            state: randomUUID(),
            code_challenge: sha256(codeVerifier),
            code_challenge_method: 'S256',
          });
          const answer = new URL(await goThroughSignIn(`${authorizeUrl}?${query}`, serverUrl));
          return { code: answer.searchParams.get('code')!, codeVerifier };
        },
        close() {},
      };
    },
  };
  function addTake(bytes: BlobPart): string {
    const fileUri = `takes/${randomUUID()}.flac`;
    files.set(fileUri, new Blob([bytes]));
    return fileUri;
  }
  return { tools, takes, keychain, addTake };
}

/** One upload through all its tries, as the app keeps it. Spread `next()` into each. */
export function newUpload() {
  const uploadId = randomUUID();
  const upload = {
    checkpoint: null as string | null,
    progress: [] as number[],
    next: (changes: Partial<UploadAttempt> = {}): UploadAttempt => ({
      uploadId,
      signal: never(),
      onProgress: (fraction) => void upload.progress.push(fraction),
      checkpoint: upload.checkpoint,
      saveCheckpoint: (checkpoint) => void (upload.checkpoint = checkpoint),
      ...changes,
    }),
  };
  return upload;
}
