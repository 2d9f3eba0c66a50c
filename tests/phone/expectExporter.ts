import { expect } from 'vitest';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { PIECE_BYTES } from '@/services/export/job';
import { expectGainRule, expectM4a, expectVideo, flacOf, onsets, SOUNDS } from '../browser/support/exports';
import { exportInWebView } from './webView';

const SECONDS = 4;
const ICON = 'assets/icon.png';
const FONT = 'node_modules/@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf';

/** The exporter's page, as `expo export` built it, makes each kind of file. */
export async function expectExporterWorks(pageFile: string): Promise<void> {
  const sound = flacOf(SECONDS, SOUNDS.late);
  const excerpt = { fileUri: '', startMs: 0, endMs: SECONDS * 1000, fadeMs: 0 };
  const label = { title: 'Été 🔥', artist: 'Them', credit: 'A remix of music by Them.', covers: [ICON] };

  const video = await exportInWebView(
    pageFile,
    {
      format: 'mp4',
      excerpt,
      label,
      show: { pads: [], cues: [], effects: {} },
      app: { name: 'Remix', icon: ICON, address: null },
      fonts: { Barlow_500Medium: FONT },
    },
    sound,
  );
  expectVideo(video.file, SECONDS);
  expectGainRule(sound, video.file);
  const { soundS, pictureS } = onsets(video.file);
  expect(Math.abs(pictureS - soundS)).toBeLessThanOrEqual(1 / 30);
  expect(video.longestMessage).toBeLessThan(1.5 * PIECE_BYTES);

  const m4a = await exportInWebView(pageFile, { format: 'm4a', excerpt, label }, sound);
  expectM4a(m4a.file, label.title, SECONDS);

  const cut = await exportInWebView(
    pageFile,
    { format: 'flac', excerpt: { ...excerpt, startMs: 1000 }, tags: {} },
    sound,
  );
  const [[left], [source]] = await Promise.all([decodeFlac(cut.file), decodeFlac(sound)]);
  expect(left.subarray(48_000, 50_000)).toEqual(source.subarray(96_000, 98_000));
}
