import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { counted } from '@/config/counted';
import { colors, radius, space } from '@/config/theme';
import { formatDeadline } from '../dates';
import { splitWait } from '../rules';
import { useServerClock } from '../useServerClock';

const UNITS = { days: 'Days', hours: 'Hours', minutes: 'Min', seconds: 'Sec' } as const;

interface Props {
  /** "Closes" or "Opens". */
  verb: string;
  at: string;
  clockOffsetMs: number;
  inSight: boolean;
}

export function Countdown({ verb, at, clockOffsetMs, inSight }: Props) {
  const waitS = useServerClock(clockOffsetMs, inSight, (nowMs) => Math.ceil((Date.parse(at) - nowMs) / 1000));
  const wait = splitWait(waitS);
  return (
    <View style={styles.display}>
      <View
        accessible
        role="timer"
        aria-label={`${verb} in ${counted(wait.days, 'day')}, ${counted(wait.hours, 'hour')} and ${counted(wait.minutes, 'minute')}`}
        style={styles.units}
      >
        {(Object.keys(UNITS) as (keyof typeof UNITS)[]).map((unit) => (
          <View key={unit} aria-hidden style={styles.unit}>
            <Text variant="readout" color={colors.readout} style={styles.figure}>
              {String(wait[unit]).padStart(2, '0')}
            </Text>
            <Text variant="legend" color={colors.muted}>
              {UNITS[unit]}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" style={styles.date}>{`${verb} ${formatDeadline(at)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { borderRadius: radius.panel, backgroundColor: colors.well },
  units: { flexDirection: 'row', padding: space.md },
  unit: { flex: 1, alignItems: 'center' },
  figure: { fontSize: 36, lineHeight: 40 },
  date: {
    padding: space.sm,
    textAlign: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
