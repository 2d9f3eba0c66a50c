import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { SignInService } from '@/services/core/contract/oauth';
import { useAccount } from './accounts';
import { disconnect } from './disconnect';
import { noticeFailure } from './failureMessage';
import { WhileNotSigningIn } from './WhileNotSigningIn';

interface Props {
  service: SignInService;
  name: string;
  /** What the account is for, or how to connect it. */
  hint: string;
  onSignIn?: () => Promise<void>;
  /** A further button, on a line of its own. */
  children?: ReactNode;
}

export function AccountRow({ service, name, hint, onSignIn, children }: Props) {
  const { account, signedIn } = useAccount(service);
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="item">{name}</Text>
        <Text variant="small" color={colors.muted}>
          {account ? `${account.displayName}${signedIn ? '' : ' · signed out'}` : hint}
        </Text>
      </View>
      <View style={styles.buttons}>
        <WhileNotSigningIn service={service}>
          <ButtonRow>
            {!signedIn && onSignIn && (
              <Button
                label="Sign in"
                aria-label={`Sign in to ${name}`}
                onPress={() => onSignIn().catch(noticeFailure)}
              />
            )}
            {account && (
              <Button
                label="Disconnect"
                aria-label={`Disconnect ${name}`}
                onPress={() => disconnect(service, name).catch(noticeFailure)}
              />
            )}
          </ButtonRow>
        </WhileNotSigningIn>
      </View>
      {children && <View style={styles.further}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  words: { flexGrow: 1, flexBasis: 170 },
  buttons: { flexShrink: 1 },
  further: { width: '100%' },
});
