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

/** Shows the current notice near the top, clear of the transport and the tabs. Touches pass through its words. */
export function NoticeBar({ belowHeader = false }: { belowHeader?: boolean }) {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const notice = useNotice((state) => state.notice);
  const topmost = useBars((bars) => bars.at(-1) === id);

  useEffect(() => {
    useBars.setState((bars) => [...bars, id], true);
    return () => useBars.setState((bars) => bars.filter((bar) => bar !== id), true);
  }, [id]);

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
      wrapperStyle={[styles.wrapper, { top: belowHeader ? top + HEADER_HEIGHT - space.sm : top }]}
      contentStyle={styles.words}
    >
      <Text variant="small" color={colors.ink}>
        {notice.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', paddingBottom: 0, maxWidth: READING_WIDTH, alignSelf: 'center' },
  words: { pointerEvents: 'none' },
  action: { fontFamily: fonts.legend, textTransform: 'uppercase', paddingVertical: 2 },
});
