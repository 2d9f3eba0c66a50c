import { scheduleOnUI } from 'react-native-worklets';
import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
import { songBars } from '@/services/core/remix/extent';
import { setRegion } from '@/services/core/remix/settingRules';
import { currentRemix } from '../../../remix/currentRemix';
import { editRemix } from '../../../remix/openRemix';
import { services } from '../../../runtime/services';
import { playheadBar } from '../../../transport/liveValues';
import { select } from '../../selection';
import { viewport } from '../viewport/viewport';

/** The drawn playhead follows a seek only on the next frame, and a quick second key comes before that. */
export function currentBar(): number {
  const { transport, cueBar } = services().audio.state;
  return Math.floor(transport === 'playing' ? playheadBar.get() : cueBar);
}

export function seek(wantedBar: number): void {
  const bar = clamp(wantedBar, 0, SONG_BARS - 1);
  select(null);
  services().audio.seek(bar);
  scheduleOnUI(viewport().revealBars, bar, bar + 1);
}

export const stepPlayhead = (bars: number): void => seek(currentBar() + bars);

function startLoopHere(): void {
  const remix = currentRemix();
  editRemix(setRegion({ startBar: currentBar(), endBar: remix.region?.endBar ?? songBars(remix) }));
}

function endLoopHere(): void {
  const startBar = Math.min(currentBar(), currentRemix().region?.startBar ?? 0);
  editRemix(setRegion({ startBar, endBar: currentBar() + 1 }));
}

export const clearRegion = (): void => void editRemix(setRegion(null));

interface RulerAction {
  name: string;
  /** The platform has its own words for the first two. */
  label?: string;
  keys: string[];
  run: () => void;
}

/** What a finger does on the ruler, and the scrolling that a screen reader cannot do on the grid. */
export const RULER_ACTIONS: RulerAction[] = [
  { name: 'increment', keys: ['ArrowRight', 'ArrowUp'], run: () => stepPlayhead(1) },
  { name: 'decrement', keys: ['ArrowLeft', 'ArrowDown'], run: () => stepPlayhead(-1) },
  { name: 'start', label: 'Go to the start', keys: ['Home'], run: () => seek(0) },
  { name: 'loopStart', label: 'Start the loop at this bar', keys: ['['], run: startLoopHere },
  { name: 'loopEnd', label: 'End the loop after this bar', keys: [']'], run: endLoopHere },
  { name: 'later', label: 'Show later bars', keys: [], run: () => scheduleOnUI(viewport().turnPage, 1, 0) },
  {
    name: 'earlier',
    label: 'Show earlier bars',
    keys: [],
    run: () => scheduleOnUI(viewport().turnPage, -1, 0),
  },
  { name: 'lower', label: 'Show lower lanes', keys: [], run: () => scheduleOnUI(viewport().turnPage, 0, 1) },
  { name: 'upper', label: 'Show upper lanes', keys: [], run: () => scheduleOnUI(viewport().turnPage, 0, -1) },
];
