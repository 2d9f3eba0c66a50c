import type { LucideProps } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import { forwardRef, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { formatDuration } from '@/config/formatDuration';
import { colors, space } from '@/config/theme';
import { Status } from '@/services/core/engine/protocol';
import { framesToMs } from '@/services/core/time/musicalTime';
import { services } from '../runtime/services';
import { useSound } from '../runtime/useSound';
import { pressRecord } from './take';

const CLOCK_CHECK_MS = 100;

const NAMES = { none: 'Record', recording: 'Finish recording', finishing: 'Finishing recording' } as const;

/** Red on the idle key, and in the key's own ink once that is red itself. */
const Dot = forwardRef<never, LucideProps>(function Dot({ color, ...props }, _ref) {
  const ink = color === colors.ink ? color : colors.record;
  return <Circle {...props} size={16} color={ink} fill={ink} />;
});

/** Whole seconds, so that the key is drawn once a second. */
function useTakeSeconds(running: boolean): number {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (!running) return;
    const read = () => setSeconds(Math.floor(framesToMs(services().audio.status[Status.takeFrames]) / 1000));
    const timer = setInterval(read, CLOCK_CHECK_MS);
    return () => {
      clearInterval(timer);
      setSeconds(0);
    };
  }, [running]);
  return seconds;
}

export function RecordButton() {
  const take = useSound((sound) => sound.take);
  const loading = useSound((sound) => sound.transport === 'starting');
  const running = take !== 'none';
  const seconds = useTakeSeconds(running && !loading);
  return (
    <Button
      kind={running ? 'danger' : 'plain'}
      icon={Dot}
      busy={take === 'finishing'}
      label={running ? formatDuration(seconds * 1000) : 'Rec'}
      aria-label={NAMES[take]}
      onPress={pressRecord}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: 76, paddingHorizontal: 0, gap: space.xs + 2 } });
