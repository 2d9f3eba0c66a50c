import Split from 'lucide-react-native/icons/split';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Text } from '@/components/Text';
import { MAX_SECTION_PLAYS } from '@/config/limits';
import { colors } from '@/config/theme';
import { setSectionPlays, type SectionBlock } from '@/services/core/remix/sectionRules';
import { editRemix } from '../../remix/openRemix';
import { ActionButton } from '../actions/ActionButton';
import { SECTION_ACTIONS, startSectionAt } from '../actions/sectionActions';
import { currentBar } from '../grid/ruler/rulerActions';
import { panelStyles as styles } from './panelStyles';

const PLAYS = Array.from({ length: MAX_SECTION_PLAYS }, (_, index) => ({
  value: index + 1,
  label: `×${index + 1}`,
  spoken: index === 0 ? 'Play once' : `Play ${index + 1} times`,
}));

/** At the playhead if that is inside it, and else in the middle. */
function split({ startBar, endBar }: SectionBlock): void {
  const bar = currentBar();
  startSectionAt(bar > startBar && bar < endBar ? bar : Math.floor((startBar + endBar) / 2));
}

export function SectionControls({ section }: { section: SectionBlock }) {
  const button = { item: section, style: styles.stacked };
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Text variant="legend" color={colors.muted} aria-hidden style={styles.snug}>
          Plays
        </Text>
        <Choices
          label="Plays"
          choices={PLAYS}
          value={section.plays}
          onChange={(plays) => editRemix(setSectionPlays(section.id, plays))}
          style={styles.fill}
        />
      </View>
      <View style={[styles.row, styles.tall]}>
        <ActionButton action={SECTION_ACTIONS.earlier} label="Earlier" {...button} />
        <ActionButton action={SECTION_ACTIONS.later} label="Later" {...button} />
        <ActionButton action={SECTION_ACTIONS.insert} label="Insert" once {...button} />
        <Button once label="Split" icon={Split} onPress={() => split(section)} style={styles.stacked} />
        <ActionButton action={SECTION_ACTIONS.loop} label="Loop" {...button} />
      </View>
    </View>
  );
}
