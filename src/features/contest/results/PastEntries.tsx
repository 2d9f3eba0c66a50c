import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import { useAbout } from '../../accounts/about';
import { useAccount } from '../../accounts/accounts';
import { noticeFailure } from '../../accounts/failureMessage';
import { signInToServer } from '../../accounts/signIn';
import { WhileNotSigningIn } from '../../accounts/WhileNotSigningIn';
import type { ContestEntry } from '../entries';
import { EntryStatus } from './EntryStatus';

function SignInRow({ message }: { message: string }) {
  return (
    <WhileNotSigningIn service="contest">
      <View style={styles.signIn}>
        <Text variant="small" color={colors.muted} style={styles.words}>
          {message}
        </Text>
        <Button label="Sign in" onPress={() => signInToServer().catch(noticeFailure)} />
      </View>
    </WhileNotSigningIn>
  );
}

export function PastEntries({ past }: { past: ContestEntry[] }) {
  const { account, signedIn } = useAccount('contest');
  const offersSignIn = useAbout().about?.accounts && !signedIn;
  if (past.length === 0 && !offersSignIn) return null;
  return (
    <View style={styles.list}>
      <SectionHeading title="Past entries" count={past.length || undefined} />
      {past.map((entry) => (
        <View key={entry.id} style={[styles.row, styles.ruled]}>
          <EntryStatus entry={entry} heading={entry.contest.title} open={false} />
        </View>
      ))}
      {offersSignIn && (
        <View style={styles.row}>
          <SignInRow
            message={
              account
                ? 'You are signed out. Sign in again for news of your entries.'
                : 'Entered before? Sign in to see how you did.'
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Its hairlines run to the page's edges, as in every other list.
  list: { marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.line },
  signIn: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
