import { CUTOFF_HZ, RESONANCE } from '@/config/limits';
import type { FilterParams } from '../dsp/Filter';
import type { EffectLayer, EffectParams, LiveLayers } from './protocol';

export const NO_LAYER: EffectLayer = {};
export const NO_LIVE_LAYERS: LiveLayers = { tilt: NO_LAYER, finger: NO_LAYER };

export const createEffectsOff = (): EffectParams => ({
  looper: { enabled: false, engaged: false, lengthBeats: 1 },
  highFilter: { enabled: false, cutoffHz: CUTOFF_HZ.min, resonance: RESONANCE.default },
  lowFilter: { enabled: false, cutoffHz: CUTOFF_HZ.max, resonance: RESONANCE.default },
  delay: { enabled: false, timeBeats: 1, feedback: 0, wet: 0 },
});

function overlayFilter(heard: FilterParams, layer: Partial<FilterParams>): void {
  heard.enabled = layer.enabled ?? heard.enabled;
  heard.cutoffHz = layer.cutoffHz ?? heard.cutoffHz;
  heard.resonance = layer.resonance ?? heard.resonance;
}

function overlay(heard: EffectParams, { looper, highFilter, lowFilter, delay }: EffectLayer): void {
  if (looper) {
    heard.looper.enabled = looper.enabled ?? heard.looper.enabled;
    heard.looper.lengthBeats = looper.lengthBeats ?? heard.looper.lengthBeats;
    // Any layer can hold the Looper, and none lets go for another.
    heard.looper.engaged ||= looper.engaged ?? false;
  }
  if (highFilter) overlayFilter(heard.highFilter, highFilter);
  if (lowFilter) overlayFilter(heard.lowFilter, lowFilter);
  if (delay) {
    heard.delay.enabled = delay.enabled ?? heard.delay.enabled;
    heard.delay.timeBeats = delay.timeBeats ?? heard.delay.timeBeats;
    heard.delay.feedback = delay.feedback ?? heard.delay.feedback;
    heard.delay.wet = delay.wet ?? heard.delay.wet;
  }
}

/**
 * What is heard: four layers, each over the last, one value at a time. The audio thread passes an object to
 * fill, so that nothing is allocated.
 */
export function heardEffects(
  stored: EffectParams,
  move: EffectLayer,
  { tilt, finger }: LiveLayers,
  heard = createEffectsOff(),
): EffectParams {
  overlay(heard, stored);
  heard.looper.engaged = move.looper?.engaged ?? stored.looper.engaged;
  overlay(heard, move);
  overlay(heard, tilt);
  overlay(heard, finger);
  return heard;
}

/** Lists the settings in the order of `CURVE_TARGETS`, at full volume. Written out, as a look-up by name is slow on Hermes. */
export function writeSettings(
  { looper, highFilter, lowFilter, delay }: EffectParams,
  settings: Float64Array,
): void {
  settings[0] = looper.enabled ? 1 : 0;
  settings[1] = looper.enabled && looper.engaged ? 1 : 0;
  settings[2] = looper.lengthBeats;
  settings[3] = highFilter.enabled ? 1 : 0;
  settings[4] = highFilter.cutoffHz;
  settings[5] = highFilter.resonance;
  settings[6] = lowFilter.enabled ? 1 : 0;
  settings[7] = lowFilter.cutoffHz;
  settings[8] = lowFilter.resonance;
  settings[9] = delay.enabled ? 1 : 0;
  settings[10] = delay.timeBeats;
  settings[11] = delay.feedback;
  settings[12] = delay.wet;
  settings[13] = 1;
}
