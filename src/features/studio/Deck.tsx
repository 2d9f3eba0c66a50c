import { useIsFocused } from '@react-navigation/native';
import PanelBottomClose from 'lucide-react-native/icons/panel-bottom-close';
import PanelBottomOpen from 'lucide-react-native/icons/panel-bottom-open';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Later, useLater } from '@/components/later/Later';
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
  /** Then Stop is there from the first frame. */
  opensPlaying: boolean;
  /** Another feature's controls. They take the place of the effects, and show even while the deck is folded. */
  panel: ReactNode;
}

/** What stays under the thumbs. The transport is its last row, so that Stop never moves. */
export function Deck({ folded, beside, opensPlaying, panel }: Props) {
  const tall = useWindowDimensions().height >= TALL_WINDOW;
  const motion = useDockMotion(useIsFocused());
  const hasTransport = useLater() || opensPlaying;
  const showsEffects = useSettings((settings) => settings.deckShowsEffects ?? false);
  return (
    <View style={[styles.deck, beside ? styles.beside : styles.below]}>
      {(panel || !folded) && (
        <View style={[styles.controls, beside && styles.fill]}>
          <View style={[styles.fill, { minHeight: rows(tall || showsEffects ? 4 : 3) }]}>
            {panel || (
              <Later>
                <EffectsDock
                  motion={motion}
                  narrow={beside}
                  showsEffects={showsEffects}
                  onShowEffects={(deckShowsEffects) => void changeSettings({ deckShowsEffects })}
                />
              </Later>
            )}
          </View>
        </View>
      )}
      <View style={styles.transport}>
        {hasTransport && (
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
