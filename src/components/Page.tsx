import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, HEADER_HEIGHT, READING_WIDTH, space } from '@/config/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  /** Given on pages that cover the tabs. */
  onBack?: () => void;
  actions?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** A page's frame: its heading, clear of the system's bars. The content brings its own scrolling. */
export function Page({ title, onBack, actions, maxWidth = READING_WIDTH, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: onBack ? insets.bottom : 0 }]}>
      <View role="main" style={[styles.column, { maxWidth }]}>
        <View style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && <Button kind="flat" iconOnly icon={ArrowLeft} label="Back" onPress={onBack} />}
          <Text role="heading" variant={onBack ? 'title' : 'display'} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  headerWithBack: { paddingLeft: space.xs, gap: space.xs },
  title: { flex: 1 },
});
