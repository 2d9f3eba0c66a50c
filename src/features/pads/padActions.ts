import { showNotice } from '@/components/notices';
import type { Track } from '@/services/core/pack/format';
import { distinctTitle } from '@/services/core/remix/defaultTitle';
import { jamOf } from '@/services/core/remix/jam';
import { catalogue } from '../catalogue/catalogue';
import { startNewRemix } from '../remix/newRemix';
import { savedTitles } from '../remix/saved/savedRemixes';
import { launchStore } from '../runtime/launchState';
import { services } from '../runtime/services';

interface PadEditing {
  /** Taps choose a pad, and play nothing. */
  editing: boolean;
  sheet: { name: 'add' } | { name: 'pad' | 'swap'; loopId: string } | null;
}

export const usePadEditing = launchStore<PadEditing>(() => ({ editing: false, sheet: null }));

export const openPadSheet = (sheet: PadEditing['sheet']): void => usePadEditing.setState({ sheet });
export const closePadSheet = (): void => openPadSheet(null);

/** Plays the pad, or under Edit chooses it. */
export function pressPad(loopId: string): void {
  if (usePadEditing.getState().editing) return openPadSheet({ name: 'pad', loopId });
  const { audio, device } = services();
  if (!catalogue().entries.has(loopId))
    return showNotice('That loop is missing from the pack. Swap or remove it with Edit.');
  audio.tapPad(loopId);
  device.haptic('pad');
}

/** Opens a new remix with the track's loops on pads, and a beat, a bass and a lead playing. */
export function startJam(track: Track): void {
  const { fields, firstLoopIds } = jamOf(track);
  startNewRemix({ title: distinctTitle(track.title, ' jam', savedTitles()), ...fields });
  for (const loopId of firstLoopIds) services().audio.tapPad(loopId);
}
