import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { useAccount } from '../../accounts/accounts';
import { Prize } from '../board/Prize';
import { entries, type ContestEntry } from '../entries';
import { WinLights } from './WinLights';

export function Win({ entry: { title, contest } }: { entry: ContestEntry }) {
  const email = useAccount('contest').account?.displayName;
  return (
    <View style={styles.stage}>
      <View style={styles.lights}>
        <WinLights side="left" />
        <Trophy size={72} strokeWidth={1.5} color={colors.readout} aria-hidden />
        <WinLights side="right" />
      </View>
      <Text role="heading" aria-level={2} variant="display" style={[styles.centred, styles.headline]}>
        You won
      </Text>
      <Text style={styles.centred}>{`${contest.title}, with “${title}”`}</Text>
      <View style={styles.prize}>
        <Prize contest={contest} />
      </View>
      <Text variant="small" color={colors.muted} style={styles.centred}>
        {`The organisers will write to you at\n${email}`}
      </Text>
      <Button
        kind="flat"
        iconOnly
        icon={X}
        label="Put this away"
        onPress={() => entries.change(contest.id, { winSeen: true })}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    padding: space.lg,
    paddingTop: space.xxl + space.sm,
    gap: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.readout,
    backgroundColor: colors.well,
  },
  lights: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.lg },
  prize: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  centred: { textAlign: 'center' },
  headline: { fontSize: 48, lineHeight: 52 },
  close: { position: 'absolute', top: 0, right: 0 },
});
