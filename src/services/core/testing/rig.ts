import { BLOCK_FRAMES, FULL_SCALE } from '../dsp/block';
import { LOOK_AHEAD_FRAMES } from '../dsp/Limiter';
import { createEngine } from '../engine/createEngine';
import { createMemory } from '../engine/createOfflineHost';
import { createPlanner } from '../engine/createPlanner';
import {
  Status,
  type BarReport,
  type Command,
  type EngineEvent,
  type LoopAudio,
  type Score,
  type SpliceMessage,
} from '../engine/protocol';
import { EMPTY_SCORE } from '../engine/score';
import { barsToFrames } from '../time/musicalTime';
import { clipOf, effectsWith, scoreWith, type EffectChanges } from './scores';

/** Bars at the tests' usual 120 BPM are whole blocks, so a command can land exactly on a bar line. */
export const BAR = 96_000;
export const BEAT = BAR / 4;

/** An engine and its planner, driven by hand. */
export class Rig {
  readonly memory = createMemory();
  readonly events: EngineEvent[] = [];
  readonly splices: SpliceMessage[] = [];
  readonly bars: BarReport[] = [];
  readonly engine = createEngine(this.memory, (event) =>
    event.type === 'barPlayed' ? this.bars.push(event.bar) : this.events.push(event),
  );
  readonly planner = createPlanner(this.memory.status, (message) => {
    this.splices.push(message);
    this.engine.send(message);
  });
  /** Calls that the planner gets before each `hear`. Lower it to play a slow phone. */
  plannerCalls = Infinity;
  private score = EMPTY_SCORE;
  private effects = effectsWith();
  /** The right side of what was last heard. */
  right = new Float32Array();

  constructor(loops: LoopAudio[] = [], score?: Score, effects?: EffectChanges) {
    for (const loop of loops) this.send({ type: 'loadLoop', loop });
    if (score) this.setScore(score);
    this.setEffects(effects);
  }

  send(command: Command): this {
    this.engine.send(command);
    this.planner.send(command);
    return this;
  }

  setScore(score: Score): this {
    this.score = score;
    return this.send({ type: 'setScore', score: { ...score, effects: this.effects } });
  }

  /** Sets the stored settings, which outlast a change of score. */
  setEffects(changes?: EffectChanges): this {
    this.effects = effectsWith(changes);
    return this.setScore(this.score);
  }

  seek(bar: number): this {
    return this.send({ type: 'seek', bar });
  }

  /** Plays, and waits out the limiter, so that the next frame heard is the song's first. */
  play(): this {
    this.send({ type: 'play' }).hear(LOOK_AHEAD_FRAMES);
    return this;
  }

  /** The left side of the next frames, in 16-bit steps. */
  hear(frames: number): Float32Array {
    for (let call = 0; call < this.plannerCalls && this.planner.work(); call++);
    const left = new Float32Array(Math.round(frames));
    this.right = new Float32Array(left.length);
    this.engine.render(left, this.right);
    for (let i = 0; i < left.length; i++) {
      left[i] *= FULL_SCALE;
      this.right[i] *= FULL_SCALE;
    }
    return left;
  }

  hearUntil(type: EngineEvent['type']): Float32Array {
    const since = this.events.length;
    const parts = [];
    while (!this.events.slice(since).some((event) => event.type === type)) {
      if (parts.length > 100_000) throw new Error(`No "${type}" event came.`);
      parts.push(this.hear(BLOCK_FRAMES));
    }
    return join(parts);
  }

  read(slot: keyof typeof Status): number {
    return this.memory.status[Status[slot]];
  }

  eventTypes(): string[] {
    return this.events.map((event) => event.type);
  }
}

/** The left side of a loop played `passes` times over. */
export function playStretched(loop: LoopAudio, passes: number, bpm: number, semitones = 0): Float32Array {
  const bars = passes * loop.bars;
  const score = scoreWith([clipOf(loop, { bars, semitones })], { bpm });
  return new Rig([loop], score).play().hear(barsToFrames(bars, bpm));
}

export function join(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((frames, part) => frames + part.length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}
