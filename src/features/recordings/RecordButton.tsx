import type { LucideProps } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import { forwardRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { formatDuration } from '@/config/formatDuration';
import { colors, TOUCH_TARGET } from '@/config/theme';
import { useSound } from '../runtime/useSound';
import { pressRecord } from './take';
import { useTakeSeconds } from './useTakeSeconds';

const NAMES = { none: 'Record', recording: 'Finish recording', finishing: 'Finishing recording' } as const;

const Dot = forwardRef<never, LucideProps>(function Dot(props, _ref) {
  return <Circle {...props} size={12} color={colors.record} fill={colors.record} />;
});

export function RecordButton() {
  const take = useSound((sound) => sound.take);
  const loading = useSound((sound) => sound.transport === 'starting');
  const running = take !== 'none';
  const seconds = useTakeSeconds(running && !loading);
  return (
    <Button
      kind={running ? 'danger' : 'plain'}
      icon={running ? undefined : Dot}
      iconOnly={take === 'finishing'}
      busy={take === 'finishing'}
      label={running ? formatDuration(seconds * 1000) : 'Rec'}
      aria-label={NAMES[take]}
      anyFinger
      once
      onPress={pressRecord}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: TOUCH_TARGET, maxWidth: 76, paddingHorizontal: 0, gap: 3 },
});
