import { SONG_BARS } from '@/config/limits';
import { sectionAt } from '@/services/core/remix/sectionRules';
import { currentRemix } from '../../../remix/currentRemix';
import { services } from '../../../runtime/services';
import { startSectionAt } from '../../actions/sectionActions';
import { select, selected } from '../../selection';
import { isOnPlus } from '../canvas/taps';
import { seek } from './rulerActions';

/**
 * Goes to the bar, and selects its section or shows the "+" that begins one. While the song plays, a tap on a
 * section queues a jump to its start; once that is selected, its numbers go to a bar as before.
 */
export function tapRuler(place: number, onSections: boolean): void {
  const { audio } = services();
  const bar = Math.min(Math.floor(place), SONG_BARS - 1);
  const section = sectionAt(currentRemix(), bar);
  const it = selected();
  if (it?.kind === 'sectionGap' && onSections && isOnPlus(place, it.bar)) return startSectionAt(it.bar);
  const again = it?.kind === 'section' && it.section.id === section?.id;
  if (section && audio.state.transport === 'playing' && (onSections || !again))
    audio.jumpTo(section.startBar);
  else seek(bar);
  select(section ? { kind: 'section', id: section.id } : { kind: 'sectionGap', bar });
}
