import { stat } from 'node:fs/promises';
import { z } from 'zod';
import { Problem } from '../problems';
import { inputArguments, runFfmpeg } from './ffmpeg';

/** What an audio file's header says. */
export interface AudioFile {
  path: string;
  codec: string;
  rate: number;
  channels: number;
  /** Close, but not exact, and absent from files that were written as a stream. */
  seconds?: number;
  lossy: boolean;
  /** Frames that the encoder put before the sound, and that ffmpeg will not drop by itself. */
  delayFrames: number;
}

const reportSchema = z.object({
  streams: z.array(
    z.object({
      codec_name: z.string(),
      sample_rate: z.coerce.number().positive(),
      channels: z.int().positive(),
      duration: z.coerce.number().optional(),
    }),
  ),
  packets: z.array(
    z.object({ side_data_list: z.array(z.object({ skip_samples: z.number().optional() })).optional() }),
  ),
  format: z.object({ tags: z.object({ encoder: z.string().optional() }).optional() }),
});

const ENTRIES =
  'stream=codec_name,sample_rate,channels,duration:packet=pts:packet_side_data=skip_samples:format_tags=encoder';

/** For files that do not record their delay: LAME's, ffmpeg's and Apple's. */
function usualDelayFrames(codec: string, encoder = ''): number {
  if (codec === 'mp3') return 1105;
  if (codec === 'aac') return encoder.startsWith('Lavf') ? 1024 : 2112;
  return 0;
}

export async function probe(path: string): Promise<AudioFile> {
  const entry = await stat(path).catch(() => null);
  if (!entry?.isFile()) throw new Problem(`${path} ${entry ? 'is not a file' : 'was not found'}.`);

  const failure = `${path} is damaged, or is not WAV, AIFF, FLAC, MP3, M4A or Ogg`;
  const firstPacket = ['-select_streams', 'a:0', '-read_intervals', '%+#1', '-show_entries', ENTRIES];
  const output = await runFfmpeg(
    'ffprobe',
    [...inputArguments(path), ...firstPacket, '-of', 'json'],
    failure,
  );
  const report = reportSchema.safeParse(JSON.parse(output.toString())).data;
  if (!report?.streams.length) throw new Problem(`${failure}.`);

  const [{ codec_name: codec, sample_rate: rate, channels, duration: seconds }] = report.streams;
  const delayRecorded = report.packets[0]?.side_data_list?.some((data) => data.skip_samples);
  return {
    path,
    codec,
    rate,
    channels,
    seconds,
    lossy: !/^(pcm_|flac|alac)/.test(codec),
    delayFrames: delayRecorded ? 0 : usualDelayFrames(codec, report.format.tags?.encoder),
  };
}
