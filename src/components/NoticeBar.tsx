import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, fonts, HEADER_HEIGHT, READING_WIDTH, space } from '@/config/theme';
import { dismissNotice, useNotice } from './notices';
import { Text } from './Text';

// A sheet covers the page's bar and so has its own. Only the topmost one speaks.
const useBars = create<string[]>(() => []);

const readingTimeMs = (message: string) => 3000 + 50 * message.length;

interface Props {
  /** The bar of all pages, which gives way to any other. */
  belowHeader?: boolean;
  /** At the foot of its parent, for a page that has controls under its header. */
  atFoot?: boolean;
}

/** Shows the current notice, clear of the transport and the tabs. Touches pass through its words. */
export function NoticeBar({ belowHeader = false, atFoot = false }: Props) {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const notice = useNotice((state) => state.notice);
  const topmost = useBars((bars) => bars.at(-1) === id);

  useEffect(() => {
    useBars.setState((bars) => (belowHeader ? [id, ...bars] : [...bars, id]), true);
    return () => useBars.setState((bars) => bars.filter((bar) => bar !== id), true);
  }, [id, belowHeader]);

  useEffect(() => {
    if (!notice || !topmost) return;
    const timer = setTimeout(dismissNotice, readingTimeMs(notice.message) * (notice.action ? 2 : 1));
    return () => clearTimeout(timer);
  }, [notice, topmost]);

  if (!notice || !topmost) return null;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismissNotice}
      action={notice.action && { ...notice.action, labelStyle: styles.action }}
      wrapperStyle={[
        styles.wrapper,
        !atFoot && { top: belowHeader ? top + HEADER_HEIGHT - space.sm : top, bottom: 'auto' },
      ]}
      contentStyle={styles.words}
    >
      <Text variant="small" color={colors.ink}>
        {notice.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, maxWidth: READING_WIDTH, alignSelf: 'center' },
  words: { pointerEvents: 'none' },
  action: { fontFamily: fonts.legend, textTransform: 'uppercase', paddingVertical: 2 },
});
