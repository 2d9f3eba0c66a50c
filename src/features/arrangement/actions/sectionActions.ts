import BetweenStart from 'lucide-react-native/icons/between-vertical-start';
import Merge from 'lucide-react-native/icons/merge';
import Play from 'lucide-react-native/icons/play';
import { v4 as uuid } from 'uuid';
import {
  deleteSection,
  duplicateSection,
  insertSection,
  markSection,
  stepSection,
  unmarkSection,
  type SectionBlock,
} from '@/services/core/remix/sectionRules';
import { setRegion } from '@/services/core/remix/settingRules';
import { editRemix } from '../../remix/openRemix';
import { services } from '../../runtime/services';
import { sectionName } from '../words';
import { runsFor, show, type Action } from './action';
import { BLOCK_ACTIONS } from './clipActions';

const { editing, adding, removing } = runsFor<SectionBlock>('section');

export const SECTION_ACTIONS = {
  jump: {
    label: 'Go to this section',
    icon: Play,
    keys: ['g'],
    run: ({ startBar }) => services().audio.jumpTo(startBar),
  },
  earlier: { ...BLOCK_ACTIONS.earlier, run: editing(({ id }) => stepSection(id, -1)) },
  later: { ...BLOCK_ACTIONS.later, run: editing(({ id }) => stepSection(id, 1)) },
  duplicate: { ...BLOCK_ACTIONS.duplicate, run: adding(duplicateSection) },
  insert: { label: 'Insert a section after it', icon: BetweenStart, keys: ['i'], run: adding(insertSection) },
  loop: { ...BLOCK_ACTIONS.loop, run: editing(({ startBar, endBar }) => setRegion({ startBar, endBar })) },
  join: {
    label: 'Join to what comes before',
    icon: Merge,
    keys: ['j'],
    run: removing(unmarkSection, (section) => `Joined ${sectionName(section)} to what comes before.`),
  },
  delete: {
    ...BLOCK_ACTIONS.delete,
    run: removing(deleteSection, (section) => `Deleted ${sectionName(section)}, with its bars.`),
  },
} satisfies Record<string, Action<SectionBlock>>;

export function startSectionAt(bar: number): void {
  const id = uuid();
  if (editRemix(markSection(bar, id))) show('section', id);
}
