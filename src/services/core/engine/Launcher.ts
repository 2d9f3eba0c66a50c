import { LANE_COUNT } from '@/config/limits';
import type { ScorePad } from './protocol';

/** What the pads have made of one lane. */
class LaunchSlot {
  /** Its clips are passed over, and it plays `pad` or nothing. */
  takenOver = false;
  pad: ScorePad | null = null;
  /** The pad's bar, counted on through its repeats as a clip's is, so that the two stretch alike. */
  padBar = 0;
  queued: ScorePad | 'stop' | 'song' | null = null;
  /** What the lane is playing, from a pad or a clip. */
  loopId: string | null = null;
}

const padIn = (queued: LaunchSlot['queued']) => (typeof queued === 'string' ? null : queued);

/** Which pad each lane plays, and which it will. It keeps no time: the sequencer tells it of bar lines. */
export class Launcher {
  readonly slots = Array.from({ length: LANE_COUNT }, () => new LaunchSlot());
  private pads: ScorePad[] = [];

  /** A pad that was swapped hands on to its successor, and one that was removed falls silent. */
  setPads(pads: ScorePad[]): void {
    const isNew = ({ loopId }: ScorePad) => !this.pads.some((old) => old.loopId === loopId);
    const renewed = (old: ScorePad) =>
      pads.find(({ loopId }) => loopId === old.loopId) ??
      pads.find((pad) => pad.lane === old.lane && isNew(pad)) ??
      null;
    for (const slot of this.slots) {
      const queued = padIn(slot.queued);
      if (queued) slot.queued = renewed(queued);
      slot.pad &&= renewed(slot.pad);
    }
    this.pads = pads;
  }

  /** A loop can sound outside its pad's lane, from a clip or after an edit, and is stopped wherever it does. */
  tap(loopId: string): void {
    const pad = this.pads.find((each) => each.loopId === loopId);
    if (!pad) return;
    const waiting = this.slots.find((slot) => slot.queued === pad);
    const sounding = this.slots.filter((slot) => slot.loopId === loopId);
    const stopping = sounding.every((slot) => slot.queued === 'stop');
    if (waiting) waiting.queued = null;
    else if (sounding.length === 0) this.slots[pad.lane].queued = pad;
    else for (const slot of sounding) slot.queued = stopping ? null : 'stop';
  }

  backToSong(): void {
    for (const slot of this.slots) slot.queued = slot.takenOver ? 'song' : null;
  }

  crossBarLine(): void {
    for (let i = 0; i < LANE_COUNT; i++) if (this.slots[i].pad) this.slots[i].padBar += 1;
    this.launchQueued();
  }

  launchQueued(): void {
    for (let i = 0; i < LANE_COUNT; i++) {
      const slot = this.slots[i];
      if (slot.queued === null) continue;
      slot.takenOver = slot.queued !== 'song';
      slot.pad = padIn(slot.queued);
      slot.loopId = slot.pad && slot.pad.loopId;
      slot.padBar = 0;
      slot.queued = null;
    }
  }

  /** Puts each pad on the bar of its loop that belongs to this bar of the song, and ends those that play once. */
  joinPhrase(bar: number): void {
    for (let i = 0; i < LANE_COUNT; i++) {
      const slot = this.slots[i];
      const { pad, padBar } = slot;
      if (!pad) continue;
      if (!pad.once && (padBar - bar) % pad.loopBars !== 0) slot.padBar = bar % pad.loopBars;
      if (pad.once && padBar >= pad.loopBars) slot.pad = null;
    }
  }

  clear(): void {
    for (let i = 0; i < LANE_COUNT; i++) {
      const slot = this.slots[i];
      slot.takenOver = false;
      slot.pad = slot.queued = slot.loopId = null;
    }
  }
}
