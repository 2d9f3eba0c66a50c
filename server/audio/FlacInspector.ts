import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { FLACDecoder } from '@wasm-audio-decoders/flac';
import pLimit from 'p-limit';
import { RequestError } from '../RequestError';
import { MINUTE_MS } from '../time';
import { asFirstBlock, type Block, type StreamInfo } from './flacHeaders';
import { damaged, FlacSplitter } from './FlacSplitter';

const WAVEFORM_BARS = 96;
/** Checksums cover every block, but decoding is dearer, so only this many are decoded, evenly spread. */
const DECODED_BLOCKS = 3 * WAVEFORM_BARS;
const MIN_DECODE_STEP_FRAMES = 1024;
/** Anything shorter is a click, and no remix. */
const MIN_DURATION_MS = 200;
/** Room for tags, a cover and the block that is still arriving. All else must be paid for with sound. */
const MAX_OTHER_BYTES = 1_000_000;
const MAX_SAMPLE_BYTES = 4;

let decoder: FLACDecoder | undefined;
const serially = pLimit(1);

/**
 * All uploads share the decoder, and the event loop with every other request. So they take turns, one chunk
 * each time round the loop: a rush slows the uploads, and nothing else.
 */
const inTurn = (work: () => Promise<void>): Promise<void> => serially(() => setImmediate().then(work));

async function decodeMeanSquare(block: Block): Promise<number> {
  const { frames } = block;
  decoder ??= new FLACDecoder();
  await decoder.ready;
  const decoded = await decoder.decodeFrames([asFirstBlock(block)]).catch(() => null);
  if (!decoded || decoded.errors.length > 0 || decoded.samplesDecoded !== frames) {
    // It may be left inside the bad block.
    decoder = undefined;
    throw damaged();
  }
  let sum = 0;
  for (const channel of decoded.channelData) for (let at = 0; at < frames; at++) sum += channel[at] ** 2;
  return sum / frames;
}

/** One byte a bar: its loudness against the loudest bar's. Peaks would show a limited mix as a brick. */
function drawWaveform(meanSquares: number[]): string {
  const perBar = meanSquares.length / WAVEFORM_BARS;
  const levels = Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const covered = meanSquares.slice(Math.floor(bar * perBar), Math.ceil((bar + 1) * perBar));
    return Math.sqrt(covered.reduce((sum, value) => sum + value) / covered.length);
  });
  const loudest = Math.max(...levels) || 1;
  return Buffer.from(levels.map((level) => Math.round((255 * level) / loudest))).toString('base64');
}

/** Proves that a stream is FLAC audio within a length, by its blocks and never by its header's word. */
export class FlacInspector {
  private readonly splitter = new FlacSplitter();
  private readonly meanSquares: number[] = [];
  /** Of the blocks alone, so that new tags do not make it another sound. */
  private readonly soundHash = createHash('sha256');
  private sizeBytes = 0;
  private totalFrames = 0;
  private nextDecodeFrame = 0;

  constructor(private readonly maxDurationMs: number) {}

  push(chunk: Buffer): Promise<void> {
    return inTurn(async () => {
      await this.measure(this.splitter.push(chunk));
      this.sizeBytes += chunk.length;
      const samples = this.totalFrames * (this.splitter.stream?.channels ?? 0);
      if (this.sizeBytes > MAX_OTHER_BYTES + samples * MAX_SAMPLE_BYTES) {
        throw new RequestError(
          'notAudio',
          'This file holds far more than its sound. Send the recording alone.',
        );
      }
    });
  }

  async end() {
    await inTurn(() => this.measure(this.splitter.end()));
    const durationMs = Math.round((1000 * this.totalFrames) / this.stream.sampleRate);
    if (durationMs < MIN_DURATION_MS) {
      throw new RequestError('notAudio', 'This recording is too short to hear. Send a longer one.');
    }
    return {
      durationMs,
      waveform: drawWaveform(this.meanSquares),
      soundHash: this.soundHash.digest('base64url'),
      totalBytes: this.stream.totalBytes(this.totalFrames),
    };
  }

  /** Known once there is a block. */
  private get stream() {
    return this.splitter.stream as StreamInfo;
  }

  private async measure(blocks: Iterable<Block>): Promise<void> {
    for (const block of blocks) {
      const maxFrames = (this.maxDurationMs * this.stream.sampleRate) / 1000;
      this.totalFrames += block.frames;
      this.soundHash.update(block.bytes);
      if (this.totalFrames > maxFrames) {
        const minutes = Math.floor(this.maxDurationMs / MINUTE_MS);
        throw new RequestError(
          'tooLong',
          `This recording is longer than ${minutes} minutes. Send a shorter one.`,
        );
      }
      if (this.totalFrames <= this.nextDecodeFrame) continue;

      this.meanSquares.push(await decodeMeanSquare(block));
      const expectedFrames = Math.min(this.stream.claimedFrames, maxFrames);
      const stepFrames = Math.max(MIN_DECODE_STEP_FRAMES, expectedFrames / DECODED_BLOCKS);
      this.nextDecodeFrame = Math.max(this.totalFrames, this.nextDecodeFrame + stepFrames);
    }
  }
}
