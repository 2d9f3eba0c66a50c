import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { RowButton } from '@/components/ButtonRow';
import { formatMoment } from '@/components/formatMoment';
import { Text } from '@/components/Text';
import { megabytes } from '@/config/megabytes';
import { publisher } from '@/config/publisher';
import { colors, space } from '@/config/theme';
import { useAbout } from '../accounts/about';
import { useAccount } from '../accounts/accounts';
import { Awaiting } from '../accounts/Awaiting';
import { queryClient } from '../accounts/queryClient';
import { RetryBanner } from '../accounts/RetryBanner';
import { copyLink } from '../links/copyLink';
import { SettingsGroup } from '../settings/SettingsGroup';
import { hostedTakesQuery } from './hostedTakes';
import { TakeDownButton } from './TakeDownButton';

function LinkList({ userId }: { userId: string }) {
  const query = useQuery(hostedTakesQuery(userId), queryClient());
  if (!query.data) return <Awaiting query={query} />;
  const { takes, usedBytes, quotaBytes } = query.data;
  return (
    <>
      <RetryBanner query={query} />
      {takes.map(({ uploadId, title, url, createdAt, sizeBytes }) => (
        <View key={uploadId} style={styles.row}>
          <View style={styles.words}>
            <Text variant="item">{title}</Text>
            <Text
              variant="small"
              color={colors.muted}
            >{`${formatMoment(createdAt)} · ${megabytes(sizeBytes)}`}</Text>
          </View>
          <RowButton iconOnly icon={Copy} label={`Copy link to ${title}`} onPress={() => copyLink(url)} />
          <TakeDownButton iconOnly uploadId={uploadId} ownerId={userId} title={title} />
        </View>
      ))}
      <Text variant="small" color={colors.muted}>
        {takes.length === 0
          ? `No links yet. Share a recording to make one. You have room for ${megabytes(quotaBytes)}.`
          : `${megabytes(usedBytes)} of ${megabytes(quotaBytes)} used.`}
      </Text>
    </>
  );
}

/** The user's listen links, from the server, so that one can be taken down after its recording is deleted. */
export function SharedLinks() {
  const { account, signedIn } = useAccount('contest');
  if (useAbout().about?.accounts === false) return null;
  return (
    <SettingsGroup title="Listen links">
      {account && signedIn ? (
        <LinkList userId={account.userId} />
      ) : (
        <Text variant="small" color={colors.muted}>
          {`Sign in to ${publisher.appName} to see your links and take them down.`}
        </Text>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
