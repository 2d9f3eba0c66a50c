import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayId, removeOverlay, showOverlay, useOverlays } from './overlays';
import { SecondTapGuard } from './SecondTapGuard';
import { useSecondTapGuard } from './secondTaps';

/**
 * iOS shows no second Modal beside a first, and one that closes together with its parent leaves a layer that takes
 * every touch. So on a phone the lowest overlay has the only Modal, and draws the others in it. In a browser each
 * needs its own, which is what holds the keyboard's focus.
 */
const SHARES_ONE_MODAL = Platform.OS !== 'web';

/** In browsers a Modal is no dialog, and holds no focus, until its own fade has ended. So there its content fades. */
const FADES_ITSELF = Platform.OS !== 'web';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const closeTopmost = () => useOverlays.getState().at(-1)?.onClose();

/** What every sheet and dialog is shown in, for as long as it is rendered. */
export function Overlay({ label, onClose, children }: Props) {
  const id = useId();
  const hasModal = useOverlays((open) => !SHARES_ONE_MODAL || open[0]?.id === id);
  const content = <OverlayId value={id}>{children}</OverlayId>;

  useLayoutEffect(() => showOverlay({ id, content, onClose }));
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  useSecondTapGuard();

  if (!hasModal) return null;
  return (
    <Modal
      transparent
      animationType={FADES_ITSELF ? 'fade' : 'none'}
      aria-label={label}
      onRequestClose={closeTopmost}
    >
      <GestureHandlerRootView style={styles.content}>
        {SHARES_ONE_MODAL ? <Stack lowest={content} /> : content}
        <SecondTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Stack({ lowest }: { lowest: ReactNode }) {
  const open = useOverlays();
  return open.map(({ id, content }, level) => (
    <View key={id} collapsable={false} aria-hidden={level < open.length - 1} style={StyleSheet.absoluteFill}>
      {/* The store's copy is a render behind, which would make a field's caret jump. */}
      {level === 0 ? lowest : content}
    </View>
  ));
}

const fadingIn = { animationKeyframes: [{ from: { opacity: 0 } }], animationDuration: '150ms' } as ViewStyle;

const styles = StyleSheet.create({ content: { flex: 1, ...(!FADES_ITSELF && fadingIn) } });
