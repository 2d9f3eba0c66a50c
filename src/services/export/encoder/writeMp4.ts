import {
  canEncodeVideo,
  CanvasSource,
  EncodedAudioPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
} from 'mediabunny';
import { SAMPLE_RATE } from '@/config/limits';
import { frameCountOf, lengthMs, type Excerpt } from '../excerpt';
import {
  FRAMES_PER_SECOND,
  NO_VIDEO,
  PIECE_BYTES,
  VIDEO_SIZE,
  type Label,
  type Port,
  type VideoJob,
} from '../job';
import { readImage, sprite } from '../picture/canvas';
import { createPicture } from '../picture/createPicture';
import { AAC_PACKET_FRAMES, type Packet } from './encodeAac';
import { amplify, encodeSound, plannedGainDb } from './encodeSound';
import { readExcerpt } from './readExcerpt';

const PICTURE_BITS_PER_SECOND = 3_000_000;
/** With its sound, the longest video then stays under the 40 MB that small Mastodon servers take. */
const MOST_PICTURE_BYTES = 32_000_000;
/** Measuring the sound is about this much of the work. */
const MEASURING_SHARE = 0.08;

/** Tells of each whole percent once, as every call crosses a thread or a bridge. */
function progressOf(port: Port) {
  let told = 0;
  function tell(share: number): void {
    const percent = Math.floor(share * 100);
    if (percent > told) void port.progress((told = percent) / 100).catch(() => {});
  }
  return {
    measuring: (share: number) => tell(share * MEASURING_SHARE),
    encoding: (share: number) => tell(MEASURING_SHARE + share * (1 - MEASURING_SHARE)),
  };
}

/** The index goes at the front, so that the file plays before it has all arrived. */
function openFile(excerpt: Excerpt, port: Port) {
  const file = new WritableStream({ write: ({ position, data }) => port.write(position, data) });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(file, { chunked: true, chunkSize: PIECE_BYTES }),
  });
  const track = new EncodedAudioPacketSource('aac');
  const maximumPacketCount = Math.ceil(frameCountOf(excerpt) / AAC_PACKET_FRAMES) + 2;
  return {
    output,
    addSoundTrack: () => output.addAudioTrack(track, { maximumPacketCount }),
    async writeSound(packets: AsyncIterable<Packet> | Packet[]): Promise<void> {
      for await (const packet of packets) await track.add(...packet);
      track.close();
    },
  };
}

const tagsOf = ({ title, artist, credit }: Label) => ({ title, artist, comment: credit });

/** The sound goes straight into the file, which is begun again if it comes out too loud. */
export async function writeM4a(excerpt: Excerpt, label: Label, port: Port): Promise<void> {
  const progress = progressOf(port);
  const cover = await coverOf(label, port);
  const gainDb = await plannedGainDb(excerpt, port, progress.measuring);
  await encodeSound({ excerpt, port, gainDb, report: progress.encoding }, async (packets) => {
    await port.erase();
    const { output, addSoundTrack, writeSound } = openFile(excerpt, port);
    addSoundTrack();
    output.setMetadataTags({
      ...tagsOf(label),
      images: [{ data: cover, mimeType: 'image/jpeg', kind: 'coverFront' }],
    });
    await output.start();
    await writeSound(packets);
    await output.finalize();
  });
}

/** As a JPEG, which every player shows, whatever the pack's own format. */
async function coverOf({ covers }: Label, port: Port): Promise<Uint8Array> {
  const image = await readImage(covers[0], port);
  const copy = sprite(image.width, image.height, (pen) => pen.drawImage(image, 0, 0));
  return new Uint8Array(await (await copy.convertToBlob({ type: 'image/jpeg', quality: 0.9 })).arrayBuffer());
}

/** A video's sound is short, and waits in memory until it is right, so that the picture is never made twice. */
async function gather(packets: AsyncIterable<Packet>): Promise<Packet[]> {
  const all = [];
  for await (const packet of packets) all.push(packet);
  return all;
}

export async function writeVideo(job: VideoJob, port: Port): Promise<void> {
  const { excerpt } = job;
  const seconds = lengthMs(excerpt) / 1000;
  const bitrate = Math.round(Math.min(PICTURE_BITS_PER_SECOND, (8 * MOST_PICTURE_BYTES) / seconds));
  if (!(await canEncodeVideo('avc', { ...VIDEO_SIZE, bitrate }))) throw new Error(NO_VIDEO);
  const progress = progressOf(port);
  const [picture, gainDb] = await Promise.all([
    createPicture(job, port),
    plannedGainDb(excerpt, port, progress.measuring),
  ]);

  const { output, addSoundTrack, writeSound } = openFile(excerpt, port);
  const frameCount = Math.ceil((frameCountOf(excerpt) * FRAMES_PER_SECOND) / SAMPLE_RATE);
  const track = new CanvasSource(picture.canvas, { codec: 'avc', bitrate, keyFrameInterval: 2 });
  output.addVideoTrack(track, { frameRate: FRAMES_PER_SECOND, maximumPacketCount: frameCount });
  addSoundTrack();
  output.setMetadataTags(tagsOf(job.label));
  await output.start();

  async function writePicture(): Promise<void> {
    let frame = 0;
    for await (const block of readExcerpt(port, excerpt, SAMPLE_RATE / FRAMES_PER_SECOND)) {
      picture.draw(frame, amplify(block, gainDb));
      await track.add(frame / FRAMES_PER_SECOND, 1 / FRAMES_PER_SECOND);
      progress.encoding(++frame / frameCount);
    }
    track.close();
  }
  const sound = encodeSound({ excerpt, port, gainDb, report: () => {} }, gather);
  // The sound is encoded while the picture's encoder is busy, and the library interleaves the two.
  await Promise.all([writePicture(), sound.then(writeSound)]);
  await output.finalize();
}
