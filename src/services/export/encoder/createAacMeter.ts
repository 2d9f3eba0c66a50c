import { createPeakMeter } from './createPeakMeter';
import type { Packet } from './encodeAac';

const MOST_WAITING_PACKETS = 32;

/** Decodes AAC packets as they are made, for the true peak that a listener will get. It keeps none of them. */
export function createAacMeter() {
  const peak = createPeakMeter();
  let wake = () => {};
  let sides = [new Float32Array(), new Float32Array()];
  const decoder = new AudioDecoder({
    output(data) {
      if (sides[0].length !== data.numberOfFrames)
        sides = sides.map(() => new Float32Array(data.numberOfFrames));
      sides.forEach((side, planeIndex) => data.copyTo(side, { planeIndex, format: 'f32-planar' }));
      data.close();
      peak.add(sides);
    },
    // The calls below throw it too.
    error: () => wake(),
  });
  decoder.ondequeue = () => wake();
  return {
    async add([packet, { decoderConfig }]: Packet): Promise<void> {
      if (decoder.state === 'unconfigured') decoder.configure(decoderConfig);
      decoder.decode(packet.toEncodedAudioChunk());
      if (decoder.decodeQueueSize > MOST_WAITING_PACKETS)
        await new Promise<void>((resolve) => (wake = resolve));
    },
    async finalDb(): Promise<number> {
      await decoder.flush();
      decoder.close();
      return peak.db();
    },
  };
}
