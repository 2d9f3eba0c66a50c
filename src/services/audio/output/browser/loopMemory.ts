/** 16 MB. The longest channel of a loop takes under 5. */
const SLAB_SAMPLES = 2 ** 23;

export interface LoopMemory {
  /** Its samples are whatever was there before. */
  allocate(samples: number): Int16Array;
  release(channel: Int16Array): void;
}

/**
 * Shared memory for loops, used again and again. The audio thread makes no garbage and so never collects any:
 * a buffer of its own for each loop would stay there for good, long after the loop was unloaded.
 */
export function createLoopMemory(): LoopMemory {
  /** What is in use in each slab, in order. */
  const slabs = new Map<ArrayBufferLike, Int16Array[]>();

  return {
    allocate(samples) {
      const bytes = samples * Int16Array.BYTES_PER_ELEMENT;
      for (const [slab, used] of slabs) {
        let offset = 0;
        for (let place = 0; place <= used.length; place++) {
          const next = used.at(place);
          if ((next?.byteOffset ?? slab.byteLength) - offset >= bytes) {
            used.splice(place, 0, new Int16Array(slab, offset, samples));
            return used[place];
          }
          if (next) offset = next.byteOffset + next.byteLength;
        }
      }
      const slab = new SharedArrayBuffer(Math.max(samples, SLAB_SAMPLES) * Int16Array.BYTES_PER_ELEMENT);
      const channel = new Int16Array(slab, 0, samples);
      slabs.set(slab, [channel]);
      return channel;
    },

    release(channel) {
      slabs.set(
        channel.buffer,
        slabs.get(channel.buffer)!.filter((used) => used !== channel),
      );
    },
  };
}
