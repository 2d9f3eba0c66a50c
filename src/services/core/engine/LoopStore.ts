import { playsUntouched, untouchedPlan, type StretchPlan } from '../stretch/plan';
import type { LoopAudio, SpliceMessage } from './protocol';

export interface LoadedLoop extends LoopAudio {
  untouched: StretchPlan;
}

/** The loops and plans that the engine holds. They come from different threads, in either order. */
export class LoopStore {
  private readonly loops = new Map<string, LoadedLoop>();
  private readonly plans = new Map<string, SpliceMessage[]>();

  load(loop: LoopAudio): void {
    // Naming the fields gives every loop one shape, whatever the host sent, which keeps compiled code valid.
    const { id, bars, percussive, onsets, pcm } = loop;
    this.loops.set(id, { id, bars, percussive, onsets, pcm, untouched: untouchedPlan(loop) });
  }

  unload(loopId: string): void {
    this.loops.delete(loopId);
  }

  /** Only the planner adds and removes plans, so it always knows which are here. */
  receive(message: SpliceMessage): void {
    const { loopId, bpm, semitones, plan } = message;
    const kept = (this.plans.get(loopId) ?? []).filter(
      (held) => held.bpm !== bpm || held.semitones !== semitones,
    );
    if (plan) kept.push(message);
    if (kept.length > 0) this.plans.set(loopId, kept);
    else this.plans.delete(loopId);
  }

  loop(loopId: string): LoadedLoop | null {
    return this.loops.get(loopId) ?? null;
  }

  plan(loop: LoadedLoop, bpm: number, semitones: number): StretchPlan | null {
    if (playsUntouched(loop, bpm, semitones)) return loop.untouched;
    const held = this.plans.get(loop.id);
    for (let i = 0; held && i < held.length; i++) {
      if (held[i].bpm === bpm && held[i].semitones === semitones) return held[i].plan;
    }
    return null;
  }
}
