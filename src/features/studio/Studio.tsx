import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Later } from '@/components/later/Later';
import { colors, isRoomy, isSideways, TOUCH_TARGET } from '@/config/theme';
import { clipsOf } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { Arrangement, OpenSheet } from '../arrangement/Arrangement';
import { Mixer } from '../arrangement/Mixer';
import { SelectionPanel } from '../arrangement/panel/SelectionPanel';
import { useShowsPanel } from '../arrangement/selection';
import { closeSheet, useStudio } from '../arrangement/studio';
import { Pads } from '../pads/Pads';
import { MakeRecordingButton } from '../recordings/making/MakeRecordingButton';
import { MakingSheet } from '../recordings/making/MakingSheet';
import { currentRemix } from '../remix/currentRemix';
import { useWarmSound } from '../runtime/useWarmSound';
import { useSettings } from '../settings/settings';
import { Deck } from './Deck';
import { StudioHeader } from './StudioHeader';
import { useSharedShortcuts } from './useSharedShortcuts';
import type { StudioView } from './ViewSwitch';

/** A jam has nothing in its grid to look at. */
const openingView = (remix: Remix): StudioView =>
  remix.pads.length > 0 && clipsOf(remix).length === 0 ? 'pads' : 'arrange';

/** The open remix in one of its two views, between the header and the deck. Each remix mounts its own. */
export function Studio() {
  const { top, left, right } = useSafeAreaInsets();
  const [view, setView] = useState(() => openingView(currentRemix()));
  const folded = useSettings((settings) => settings.deckFolded ?? false);
  const window = useWindowDimensions();
  const beside = isSideways(window) && !folded;
  // A phone's header is full. The button folds away with the deck, which gives the grid the screen.
  const offersMaking = view === 'arrange' && !folded && !isRoomy(window);
  const mixing = useStudio((state) => state.sheet === 'mixer');
  useSharedShortcuts();
  useWarmSound();

  function showView(next: StudioView) {
    closeSheet();
    setView(next);
  }

  return (
    <View
      role="main"
      style={[styles.page, beside && styles.row, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.fill}>
        <View style={styles.header}>
          <Later>
            <StudioHeader view={view} onView={showView} />
          </Later>
        </View>
        <View style={styles.fill}>
          <View aria-hidden={mixing} style={[styles.fill, mixing && styles.hidden]}>
            {view === 'pads' ? <Pads /> : <Arrangement />}
            {offersMaking && (
              <View style={styles.makingPlace}>
                <Later>
                  <MakeRecordingButton style={styles.making} />
                </Later>
              </View>
            )}
          </View>
          {mixing && <Mixer />}
        </View>
      </View>
      <SelectionDeck folded={folded} beside={beside} opensPlaying={view === 'pads'} />
      <OpenSheet />
      <MakingSheet />
    </View>
  );
}

/** Apart from the Studio, so that selecting something does not render the view again. */
function SelectionDeck(props: { folded: boolean; beside: boolean; opensPlaying: boolean }) {
  const showsPanel = useShowsPanel();
  return <Deck {...props} panel={showsPanel && <SelectionPanel />} />;
}

const styles = StyleSheet.create({
  // Two thumbs at play must not be taken by a browser for a pinch.
  page: { flex: 1, backgroundColor: colors.ground, touchAction: 'pan-x pan-y' },
  row: { flexDirection: 'row' },
  header: { minHeight: TOUCH_TARGET },
  fill: { flex: 1 },
  makingPlace: { marginTop: 'auto', minHeight: TOUCH_TARGET },
  making: { borderRadius: 0, borderTopWidth: 1, borderColor: colors.line },
  // A browser keeps the layout of such content, and so shows a crowded grid again at once.
  hidden: Platform.select({
    web: { contentVisibility: 'hidden' },
    default: { display: 'none' },
  }) as ViewStyle,
});
