import { EncodedPacket } from 'mediabunny';

const SLAB_BYTES = 2 ** 20;

/** Holds AAC packets end to end. As objects, those of ten minutes would take twice the memory. */
export class PacketStore {
  private readonly slabs: { bytes: Uint8Array; ends: number[] }[] = [];
  private readonly timestamps: number[] = [];
  private readonly durations: number[] = [];

  add({ data, timestamp, duration }: EncodedPacket): void {
    const filled = () => this.slabs.at(-1)?.ends.at(-1) ?? 0;
    if (this.slabs.length === 0 || filled() + data.length > SLAB_BYTES)
      this.slabs.push({ bytes: new Uint8Array(SLAB_BYTES), ends: [] });
    const { bytes, ends } = this.slabs[this.slabs.length - 1];
    bytes.set(data, filled());
    ends.push(filled() + data.length);
    this.timestamps.push(timestamp);
    this.durations.push(duration);
  }

  clear(): void {
    this.slabs.length = this.timestamps.length = this.durations.length = 0;
  }

  *[Symbol.iterator](): Generator<EncodedPacket> {
    let index = 0;
    for (const { bytes, ends } of this.slabs) {
      for (const [place, end] of ends.entries()) {
        const data = bytes.subarray(ends[place - 1] ?? 0, end);
        yield new EncodedPacket(data, 'key', this.timestamps[index], this.durations[index++]);
      }
    }
  }
}
