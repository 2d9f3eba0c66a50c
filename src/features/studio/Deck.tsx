import { useIsFocused } from '@react-navigation/native';
import PanelBottomClose from 'lucide-react-native/icons/panel-bottom-close';
import PanelBottomOpen from 'lucide-react-native/icons/panel-bottom-open';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { useDrawnOnce } from '@/components/useDrawnOnce';
import { colors, space, TALL_WINDOW, TOUCH_TARGET } from '@/config/theme';
import { EffectsDock } from '../effects/EffectsDock';
import { useDockMotion } from '../motion/useDockMotion';
import { RecordButton } from '../recordings/RecordButton';
import { changeSettings, useSettings } from '../settings/settings';
import { TransportBar } from '../transport/TransportBar';

const SIDE_WIDTH = 352;
const rows = (count: number) => count * (TOUCH_TARGET + space.xs) - space.xs;

interface Props {
  folded: boolean;
  /** It stands beside the view, and not under it. */
  beside: boolean;
  /** Another feature's controls. They take the place of the effects, and show even while the deck is folded. */
  panel: ReactNode;
}

/** What stays under the thumbs. The transport is its last row, so that Stop never moves. */
export function Deck({ folded, beside, panel }: Props) {
  const tall = useWindowDimensions().height >= TALL_WINDOW;
  const motion = useDockMotion(useIsFocused());
  // The Studio opens on its header and transport, and the rest follows.
  const opened = useDrawnOnce();
  const showsEffects = useSettings((settings) => settings.deckShowsEffects ?? false);
  return (
    <View style={[styles.deck, beside ? styles.beside : styles.below]}>
      {(panel || !folded) && (
        <View style={[styles.controls, beside && styles.fill]}>
          <View style={[styles.fill, { minHeight: rows(tall || showsEffects ? 4 : 3) }]}>
            {panel ||
              (opened && (
                <EffectsDock
                  motion={motion}
                  narrow={beside}
                  showsEffects={showsEffects}
                  onShowEffects={(deckShowsEffects) => void changeSettings({ deckShowsEffects })}
                />
              ))}
          </View>
        </View>
      )}
      <View style={styles.transport}>
        {opened && (
          <TransportBar
            recordButton={<RecordButton />}
            foldButton={
              <Button
                kind="flat"
                iconOnly
                icon={folded ? PanelBottomOpen : PanelBottomClose}
                label={folded ? 'Unfold the deck' : 'Fold the deck'}
                onPress={() => void changeSettings({ deckFolded: !folded })}
              />
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { paddingVertical: 2, borderColor: colors.line, backgroundColor: colors.panel },
  below: { borderTopWidth: 1 },
  beside: { width: SIDE_WIDTH, maxWidth: '55%', borderLeftWidth: 1 },
  controls: { paddingHorizontal: space.sm, paddingTop: space.xs, paddingBottom: space.xs + 2 },
  transport: { minHeight: TOUCH_TARGET },
  fill: { flexGrow: 1 },
});
