import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { PACK_INDEX_FILE, PACK_VERSION } from '@/services/core/pack/format';

const track = (id: string) => ({
  id,
  title: id,
  bpm: 120,
  key: 'A minor',
  coverAsset: `covers/${id}.png`,
  loops: [
    {
      ...{ id: `${id}/kick`, trackId: id, partType: 'beat', name: 'Kick', bars: 1, onsets: '', waveform: '' },
      ...{ audioAsset: 'loops/0123456789abcdef.flac', frames: 96_000, channels: 1, sizeBytes: 192_000 },
    },
  ],
});

const FILES = {
  [`pack/${PACK_INDEX_FILE}`]: JSON.stringify({
    version: PACK_VERSION,
    artist: 'Test Artist',
    licence: 'CC0-1.0',
    tracks: [track('first'), track('second')],
  }),
  'pack/covers/first.png': 'first cover',
  'pack/covers/second.png': 'second cover',
  'pack/loops/0123456789abcdef.flac': 'a loop',
  'web/index.html': 'the app',
  'web/index-0123456789abcdef.js': 'the bundle',
};

/** A temporary folder with stand-ins for the built app and a pack. The server only hands these files on. */
export async function makeTestFolders() {
  const root = await mkdtemp(join(tmpdir(), 'music-remix-server-'));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    await writeFile(join(root, path), content);
  }
  return { root, webDir: join(root, 'web'), packDir: join(root, 'pack'), dataDir: join(root, 'data') };
}
