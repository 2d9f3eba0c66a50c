import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { fonts, READING_WIDTH } from '@/config/theme';
import { dismissNotice, useNotice } from './notices';

// A sheet covers the page's bar and so has its own. Only the topmost one speaks.
const useBars = create<string[]>(() => []);

const readingTimeMs = (message: string) => 3000 + 50 * message.length;

/** Shows the current notice at the top, where it never covers the transport or the tabs. */
export function NoticeBar() {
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
      wrapperStyle={[styles.wrapper, { top }]}
    >
      {notice.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', paddingBottom: 0, maxWidth: READING_WIDTH, alignSelf: 'center' },
  action: { fontFamily: fonts.legend, textTransform: 'uppercase', paddingVertical: 2 },
});
