import { stat } from 'node:fs/promises';
import { z } from 'zod';
import { Problem } from '../problems';
import { inputArguments, runFfmpeg } from './ffmpeg';

/** What an audio file's header says. */
export interface AudioFile {
  path: string;
  /** Which of the file's audio streams this is, from 0. */
  stream: number;
  /** Pictures count too. */
  streamsInFile: number;
  /** The stream's own name. */
  title?: string;
  /** The other side of a stereo sound that was saved as two mono files. */
  right?: AudioFile;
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
      tags: z.object({ title: z.string().optional(), handler_name: z.string().optional() }).optional(),
    }),
  ),
  packets: z.array(
    z.object({ side_data_list: z.array(z.object({ skip_samples: z.number().optional() })).optional() }),
  ),
  format: z.object({ nb_streams: z.int(), tags: z.object({ encoder: z.string().optional() }).optional() }),
});

const ENTRIES =
  'stream=codec_name,sample_rate,channels,duration:stream_tags=title,handler_name:format=nb_streams:packet=pts:packet_side_data=skip_samples:format_tags=encoder';

/** What encoders call a stream that nobody has named. */
const STOCK_HANDLER = /handler|core media|^\W*(sound|audio|stereo)?\W*$/i;

/** For files that do not record their delay: LAME's, ffmpeg's and Apple's. */
function usualDelayFrames(codec: string, encoder = ''): number {
  if (codec === 'mp3') return 1105;
  if (codec === 'aac') return encoder.startsWith('Lavf') ? 1024 : 2112;
  return 0;
}

export async function probe(path: string, stream = 0): Promise<AudioFile> {
  const entry = await stat(path).catch(() => null);
  if (!entry?.isFile()) throw new Problem(`${path} ${entry ? 'is not a file' : 'was not found'}.`);

  const failure = `${path} is damaged, or is not WAV, AIFF, FLAC, MP3, M4A or Ogg`;
  const firstPacket = ['-select_streams', `a:${stream}`, '-read_intervals', '%+#1', '-show_entries', ENTRIES];
  const output = await runFfmpeg(
    'ffprobe',
    [...inputArguments(path), ...firstPacket, '-of', 'json'],
    failure,
  );
  const report = reportSchema.safeParse(JSON.parse(output.toString())).data;
  if (!report?.streams.length) {
    throw new Problem(stream > 0 ? `${path} has no stream ${stream}.` : `${failure}.`);
  }

  const [{ codec_name: codec, sample_rate: rate, channels, duration: seconds, tags }] = report.streams;
  const delayRecorded = report.packets[0]?.side_data_list?.some((data) => data.skip_samples);
  return {
    path,
    stream,
    streamsInFile: report.format.nb_streams,
    title: [tags?.title, tags?.handler_name].find((name) => name && !STOCK_HANDLER.test(name)),
    codec,
    rate,
    channels,
    seconds,
    lossy: !/^(pcm_|flac|alac)/.test(codec),
    delayFrames: delayRecorded ? 0 : usualDelayFrames(codec, report.format.tags?.encoder),
  };
}
