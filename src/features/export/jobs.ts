import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { publisher } from '@/config/publisher';
import type { Track } from '@/services/core/pack/format';
import { lengthMs, type Excerpt } from '@/services/export/excerpt';
import type { Job, Label } from '@/services/export/job';
import icon from '../../../assets/icon.png';
import { catalogue } from '../catalogue/catalogue';
import type { Recording } from '../recordings/recordings';
import type { Shape } from '../recordings/shape/shape';
import { tracksOf } from '../recordings/sources';
import { takeCredit } from '../recordings/takeCredit';
import { excerptOf } from '../recordings/trimmedSound';
import { services } from '../runtime/services';
import { showOf } from './showOf';

/** A video that stops before the recording does fades out for this long. */
const CLOSING_FADE_MS = 1500;

/** A recording whose tracks are not known has the app's icon, and never another track's cover. */
function labelOf({ title }: Recording, tracks: Track[]): Label {
  const { artist, line } = takeCredit();
  const covers = tracks.map(({ coverAsset }) => services().packSource.coverSource(coverAsset));
  return { title, artist, credit: line, covers: covers.length > 0 ? covers : [icon] };
}

export const m4aJob = (recording: Recording): Job => ({
  format: 'm4a',
  excerpt: excerptOf(recording),
  label: labelOf(recording, tracksOf(recording)),
});

export function videoExcerpt(recording: Recording, startMs: number, videoMs: number): Excerpt {
  const kept = excerptOf(recording);
  const span = { startMs, endMs: Math.min(kept.endMs, startMs + videoMs) };
  const fadeMs = span.endMs < recording.durationMs ? Math.min(CLOSING_FADE_MS, lengthMs(span) / 3) : 0;
  return { ...kept, ...span, fadeMs: Math.max(fadeMs, kept.fadeMs - (kept.endMs - span.endMs)) };
}

export function videoJob(recording: Recording, shape: Shape, excerpt: Excerpt): Job {
  // Anything but HTTPS is this computer or the phone app's own scheme, and no use to a viewer.
  const address = /^https:\/\/(?:www\.)?(.+?)\/?$/.exec(services().address.appUrl())?.[1] ?? null;
  const { show, tracks } = showOf(shape.performance, excerpt, tracksOf(recording), catalogue());
  return {
    format: 'mp4',
    excerpt,
    label: labelOf(recording, tracks),
    show,
    app: { name: publisher.appName, icon, address },
    fonts: { Barlow_500Medium, BarlowSemiCondensed_700Bold },
  };
}
