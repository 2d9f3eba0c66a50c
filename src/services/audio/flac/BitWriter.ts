/** With up to 7 bits waiting, this many more still fit in a 31-bit integer. */
const MAX_BITS_AT_ONCE = 24;

/** Writes bits into a fixed buffer, the most significant first. */
export class BitWriter {
  readonly bytes: Uint8Array<ArrayBuffer>;
  /** Whole bytes written. */
  length = 0;
  private waiting = 0;
  private waitingBits = 0;

  constructor(capacityBytes: number) {
    this.bytes = new Uint8Array(capacityBytes);
  }

  /** Writes the low `bits` of `value`, 24 at most. */
  write(value: number, bits: number): void {
    this.waiting = (this.waiting << bits) | (value & ((1 << bits) - 1));
    this.waitingBits += bits;
    while (this.waitingBits >= 8) {
      this.waitingBits -= 8;
      this.bytes[this.length++] = this.waiting >> this.waitingBits;
    }
  }

  /** Writes each value as its high part in unary, a 1, and its low `parameter` bits. */
  writeRice(values: Int32Array, start: number, end: number, parameter: number): void {
    // Every sample of a take passes here, and an interpreter reads locals far faster than fields.
    const { bytes } = this;
    let { length, waiting, waitingBits } = this;
    const stopBit = 1 << parameter;
    const lowMask = stopBit - 1;
    const tailBits = parameter + 1;
    for (let index = start; index < end; index++) {
      const value = values[index];
      let bits = (value >> parameter) + tailBits;
      // A long run of zeros goes out a byte at a time.
      while (bits > MAX_BITS_AT_ONCE) {
        bytes[length++] = waiting << (8 - waitingBits);
        waiting = 0;
        bits -= 8;
      }
      waiting = (waiting << bits) | stopBit | (value & lowMask);
      waitingBits += bits;
      while (waitingBits >= 8) {
        waitingBits -= 8;
        bytes[length++] = waiting >> waitingBits;
      }
    }
    this.length = length;
    this.waiting = waiting;
    this.waitingBits = waitingBits;
  }

  padToByte(): void {
    this.write(0, (8 - this.waitingBits) % 8);
  }
}
