import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, WIDE_WINDOW } from '@/config/theme';
import { Button } from './Button';
import { KeyboardAvoidingView, revealFocusedField } from './keyboard';
import { NoticeBar } from './NoticeBar';
import { Overlay } from './overlays/Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** False for content that is a list of its own. */
  scrolls?: boolean;
  /** Takes its full height whatever it holds, so that filtering a list does not move it. */
  tall?: boolean;
  children: ReactNode;
}

/** A panel over the page, open for as long as it is rendered. It rises from the thumb's edge on phones. */
export function Sheet({ title, onClose, scrolls = true, tall = !scrolls, children }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred]}>
        <View
          style={[
            styles.panel,
            wide && styles.floating,
            tall && styles.tall,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Button kind="flat" iconOnly icon={X} label="Close" onPress={onClose} />
          </View>
          {scrolls ? (
            <ScrollView
              ref={scroller}
              onLayout={() => revealFocusedField(scroller.current)}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {/* Last in order, so that the focus starts inside the panel. */}
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
      <NoticeBar />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  floating: { borderRadius: radius.panel },
  tall: { height: '80%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});
