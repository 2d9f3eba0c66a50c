import { crc16 } from '@/services/core/flac/crc';
import { RequestError } from '../RequestError';
import {
  MAX_FRAME_HEADER_BYTES,
  readBlockHeader,
  readStreamInfo,
  STREAM_START_BYTES,
  type Block,
  type BlockHeader,
  type StreamInfo,
} from './flacHeaders';

const notFlac = () =>
  new RequestError(
    'notAudio',
    'This file is not a recording that we can play. Send mono or stereo FLAC audio.',
  );
export const damaged = () =>
  new RequestError('notAudio', 'This recording is damaged or cut short. Record it again, then send it.');

const METADATA_HEADER_BYTES = 4;
const SAMPLE_RATE_HZ = { min: 8000, max: 192_000 };
/** No sample takes more, even stored verbatim. */
const MAX_SAMPLE_BYTES = 5;
/** Sound looks like a header about once in a gigabyte. Each such place costs a checksum, so many are refused. */
const MAX_FALSE_HEADERS = 8;

/**
 * Cuts a FLAC file into its blocks as it arrives, holding one at a time. A block does not state its length:
 * it ends where its checksum holds and the next header begins. Throws a RequestError at the first byte that
 * belongs to no block.
 */
export class FlacSplitter {
  stream: StreamInfo | null = null;
  private pending: Buffer = Buffer.alloc(0);
  private moreMetadata = true;
  private bytesToSkip = STREAM_START_BYTES;
  /** How far into `pending` the search for the next header has come. */
  private searched = 1;
  private falseHeaders = 0;
  private nextNumber = 0;

  *push(chunk: Buffer): Generator<Block> {
    this.pending = Buffer.concat([this.pending, chunk]);
    const stream = this.passMetadata();
    if (stream) yield* this.split(stream, this.pending.length - MAX_FRAME_HEADER_BYTES);
  }

  *end(): Generator<Block> {
    const stream = this.passMetadata();
    if (!stream) throw this.stream ? damaged() : notFlac();
    yield* this.split(stream, this.pending.length);

    if (crc16(this.pending, 0, this.pending.length) !== 0) throw damaged();
    yield { ...this.pendingHeader(stream), bytes: this.pending };
  }

  private pendingHeader(stream: StreamInfo): BlockHeader {
    const header = readBlockHeader(this.pending, stream);
    if (header?.number !== this.nextNumber) throw damaged();
    return header;
  }

  /** Null until the first block is reached. */
  private passMetadata(): StreamInfo | null {
    if (!this.stream) {
      if (this.pending.length < STREAM_START_BYTES) return null;
      const stream = readStreamInfo(this.pending);
      if (!stream || stream.channels > 2) throw notFlac();
      if (stream.sampleRate < SAMPLE_RATE_HZ.min || stream.sampleRate > SAMPLE_RATE_HZ.max) throw notFlac();
      this.stream = stream;
      this.moreMetadata = this.pending[4] < 0x80;
    }

    let at = this.bytesToSkip;
    while (this.moreMetadata && at + METADATA_HEADER_BYTES <= this.pending.length) {
      this.moreMetadata = this.pending[at] < 0x80;
      at += METADATA_HEADER_BYTES + this.pending.readUIntBE(at + 1, 3);
    }
    this.bytesToSkip = Math.max(0, at - this.pending.length);
    this.pending = this.pending.subarray(at);
    return this.moreMetadata || this.bytesToSkip > 0 ? null : this.stream;
  }

  private *split(stream: StreamInfo, searchEnd: number): Generator<Block> {
    while (searchEnd > this.searched) {
      const header = this.pendingHeader(stream);
      const end = this.findBlockEnd(stream, searchEnd);
      if (this.searched > (header.frames + MAX_FRAME_HEADER_BYTES) * stream.channels * MAX_SAMPLE_BYTES)
        throw damaged();
      if (end === null) return;

      yield { ...header, bytes: this.pending.subarray(0, end) };
      this.nextNumber = header.nextNumber;
      this.pending = this.pending.subarray(end);
      searchEnd -= end;
      this.searched = 1;
      this.falseHeaders = 0;
    }
  }

  private findBlockEnd(stream: StreamInfo, searchEnd: number): number | null {
    const { pending } = this;
    const sync = pending.subarray(0, 2);
    for (let at = pending.indexOf(sync, this.searched); at >= 0 && at < searchEnd;) {
      this.searched = at;
      if (readBlockHeader(pending.subarray(at), stream)) {
        if (crc16(pending, 0, at) === 0) return at;
        if (++this.falseHeaders > MAX_FALSE_HEADERS) throw damaged();
      }
      at = pending.indexOf(sync, at + 1);
    }
    this.searched = searchEnd;
    return null;
  }
}
