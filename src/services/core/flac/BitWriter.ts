import { crc16, crc16OfWords } from './crc';

const WORD_BITS = 16;

/**
 * Writes bits into a fixed buffer, the most significant first. An interpreter's time goes on each access to an
 * array, so it stores 16 bits at once, swapped because every machine that we run on is little-endian.
 */
export class BitWriter {
  private readonly words: Uint16Array<ArrayBuffer>;
  private length = 0;
  /** Only its low `waitingBits` count. */
  private waiting = 0;
  private waitingBits = 0;

  constructor(capacityBytes: number) {
    this.words = new Uint16Array(Math.ceil(capacityBytes / 2));
  }

  get bitCount(): number {
    return this.length * WORD_BITS + this.waitingBits;
  }

  /** Writes the low `bits` of `value`, 31 at most. */
  write(value: number, bits: number): void {
    if (bits > WORD_BITS) this.write(value >> WORD_BITS, bits - WORD_BITS);
    const count = bits > WORD_BITS ? WORD_BITS : bits;
    this.waiting = (this.waiting << count) | (value & ((1 << count) - 1));
    this.waitingBits += count;
    if (this.waitingBits < WORD_BITS) return;
    const word = this.waiting >> (this.waitingBits -= WORD_BITS);
    this.words[this.length++] = (word << 8) + ((word >> 8) & 0xff);
  }

  /**
   * Writes how far each sample misses the line through the two before it, as a Rice code: the high part in
   * unary, a 1, and the low `parameter` bits. With `side`, a sample is its difference from the one before it
   * in the array. Every sample of a take passes here, so it is one loop over locals.
   */
  writeMisses(
    samples: Int16Array,
    start: number,
    end: number,
    stride: number,
    side: boolean,
    parameter: number,
  ): void {
    const { words } = this;
    let { length, waiting, waitingBits } = this;
    const stopBit = 1 << parameter;
    const lowMask = stopBit - 1;
    const tailBits = parameter + 1;
    let previous = sampleAt(samples, start - stride, side);
    let slope = previous - sampleAt(samples, start - 2 * stride, side);

    for (let at = start; at < end; at += stride) {
      const sample = side ? samples[at - 1] - samples[at] : samples[at];
      const step = sample - previous;
      const miss = step - slope;
      previous = sample;
      slope = step;
      // Folded, so that small misses of either sign are small numbers.
      const folded = miss < 0 ? -1 - miss - miss : miss + miss;

      let bits = (folded >> parameter) + tailBits;
      waitingBits += bits;
      if (waitingBits < WORD_BITS) {
        waiting = (waiting << bits) + stopBit + (folded & lowMask);
        continue;
      }
      // A long run of zeros fills whole words before the code's tail.
      while (waitingBits >= 2 * WORD_BITS) {
        const room = WORD_BITS - (waitingBits - bits);
        const word = waiting << room;
        words[length++] = (word << 8) + ((word >> 8) & 0xff);
        waiting = 0;
        waitingBits -= WORD_BITS;
        bits -= room;
      }
      waiting = (waiting << bits) + stopBit + (folded & lowMask);
      waitingBits -= WORD_BITS;
      const word = waiting >> waitingBits;
      words[length++] = (word << 8) + ((word >> 8) & 0xff);
    }
    this.length = length;
    this.waiting = waiting;
    this.waitingBits = waitingBits;
  }

  /** Gives a function that takes back all that is written from now on. */
  mark(): () => void {
    const { length, waiting, waitingBits } = this;
    return () => void Object.assign(this, { length, waiting, waitingBits });
  }

  /** Pads to a whole byte, and adds the checksum of everything written. */
  writeCrc16(): void {
    this.write(0, -this.waitingBits & 7);
    const lastByte = Uint8Array.of(this.waiting);
    this.write(crc16(lastByte, 0, this.waitingBits / 8, crc16OfWords(this.words, this.length)), 16);
  }

  /** Gives the bytes written, which are good until the next write, and starts again. */
  take(): Uint8Array<ArrayBuffer> {
    const byteCount = Math.ceil(this.bitCount / 8);
    this.write(0, -this.waitingBits & 15);
    this.length = 0;
    return new Uint8Array(this.words.buffer, 0, byteCount);
  }
}

export const sampleAt = (samples: Int16Array, at: number, side: boolean): number =>
  side ? samples[at - 1] - samples[at] : samples[at];
