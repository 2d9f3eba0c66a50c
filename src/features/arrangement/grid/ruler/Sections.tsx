import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import { sectionBlocks } from '@/services/core/remix/sectionRules';
import { useRemix } from '../../../remix/currentRemix';
import { useLiveLanes } from '../../../transport/liveLanes';
import { SECTION_ACTIONS } from '../../actions/sectionActions';
import { useSelected } from '../../selection';
import { describeSection, sectionName } from '../../words';
import { CLIP_RADIUS } from '../clips/ClipFace';
import { PlusMark } from '../clips/Selection';
import { GridItem, spoken } from '../GridItem';

export const SECTIONS_HEIGHT = 20;
const ACTIONS = spoken(SECTION_ACTIONS);

/** The named spans along the top of the ruler. */
export function Sections() {
  const remix = useRemix((open) => open);
  const sections = useMemo(() => sectionBlocks(remix), [remix]);
  const it = useSelected();
  const jumpBar = useLiveLanes((live) => live.jumpBar);
  return (
    <View style={styles.row}>
      {sections.map((section) => {
        const queued = section.startBar === jumpBar;
        const chosen = queued || (it?.kind === 'section' && it.section.id === section.id);
        return (
          <GridItem
            key={section.id}
            kind="section"
            item={section}
            actions={ACTIONS}
            label={`${describeSection(section)}${queued ? ', on the next bar' : ''}`}
            bars={section}
            style={[styles.section, chosen && styles.chosen, queued && styles.queued]}
          >
            <Text
              aria-hidden
              variant="item"
              color={chosen ? colors.ink : colors.text}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {sectionName(section)}
            </Text>
            {section.plays > 1 && (
              <Text
                aria-hidden
                variant="item"
                color={chosen ? colors.ink : colors.readout}
                maxFontSizeMultiplier={1.2}
                style={styles.plays}
              >
                ×{section.plays}
              </Text>
            )}
          </GridItem>
        );
      })}
      {it?.kind === 'sectionGap' && <PlusMark bar={it.bar} size={SECTIONS_HEIGHT - 2} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: SECTIONS_HEIGHT },
  section: {
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 2,
    overflow: 'hidden',
    borderRadius: CLIP_RADIUS,
    borderWidth: 1,
    borderColor: colors.panel,
    backgroundColor: colors.button,
  },
  chosen: { backgroundColor: colors.text },
  queued: { backgroundColor: colors.readout },
  name: { flexShrink: 1, fontSize: 11, lineHeight: 14 },
  plays: { fontSize: 11, lineHeight: 14, paddingRight: 2 },
});
