import { produce } from 'immer';
import { clamp } from '@/config/clamp';
import { BPM, SENSITIVITY, SONG_BARS } from '@/config/limits';
import type { BarRange } from '../engine/protocol';
import type { Rule } from './refusal';
import type { Effects, EffectType, Lane, Remix } from './schema';

// Immer gives back the same remix when nothing changes, so such an edit makes no undo step.
const set =
  (changes: Partial<Remix>): Rule =>
  (remix) =>
    produce(remix, (draft) => void Object.assign(draft, changes));

/** The title must have passed `titleSchema`. */
export const setTitle = (title: string): Rule => set({ title });
export const setBpm = (bpm: number): Rule => set({ bpm: clamp(Math.round(bpm), BPM.min, BPM.max) });
export const setKey = (key: Remix['key']): Rule => set({ key });
export const setLooping = (looping: boolean): Rule => set({ looping });
export const setMotionEnabled = (motionEnabled: boolean): Rule => set({ motionEnabled });

export const setSensitivity = (sensitivity: number): Rule =>
  set({ sensitivity: clamp(sensitivity, SENSITIVITY.min, SENSITIVITY.max) });

/** Setting a region switches looping on. With null, looping covers the used bars again. */
export function setRegion(region: BarRange | null): Rule {
  if (!region) return set({ region });
  const startBar = clamp(region.startBar, 0, SONG_BARS - 1);
  const endBar = clamp(region.endBar, startBar + 1, SONG_BARS);
  return (remix) =>
    produce(remix, (draft) => {
      draft.looping = true;
      draft.region = Object.assign(draft.region ?? {}, { startBar, endBar });
    });
}

export const setEffect =
  <Type extends EffectType>(type: Type, changes: Partial<Effects[Type]>): Rule =>
  (remix) =>
    produce(remix, (draft) => void Object.assign(draft.effects[type], changes));

export const setLane =
  (laneIndex: number, changes: Partial<Pick<Lane, 'name' | 'muted' | 'solo' | 'dry' | 'volume'>>): Rule =>
  (remix) =>
    produce(remix, (draft) => void Object.assign(draft.lanes[laneIndex], changes));

/** Ends every solo and mute, and brings up a lane that is turned right down. */
export const hearEveryLane: Rule = (remix) =>
  produce(remix, (draft) => {
    for (const lane of draft.lanes)
      Object.assign(lane, { muted: false, solo: false, volume: lane.volume || 1 });
  });
