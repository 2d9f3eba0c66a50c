import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow, RowButton } from '@/components/ButtonRow';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { noticeFailure } from '../accounts/failureMessage';
import { WhileNotSigningIn } from '../accounts/WhileNotSigningIn';
import { copyLink } from '../links/copyLink';
import { textToShare } from '../recordings/takeCredit';
import { services } from '../runtime/services';
import { DESTINATION_FACTS, forgetShares, type ShareReceipt, type ShareRecord } from './shares';
import { TakeDownButton } from './TakeDownButton';

const AS_FIRST_SENT_MESSAGE =
  'Your earlier try had arrived, so its words and audience stand, and not your changes. Open it to edit or delete it.';

/** What came of a share: its link, and what can be done with it. */
export function SentLink({
  share,
  receipt,
  title,
}: {
  share: ShareRecord;
  receipt: ShareReceipt;
  title: string;
}) {
  const url = receipt.remoteUrl;
  const { links } = services().online;
  const { service, done } = DESTINATION_FACTS[share.destination];
  return (
    <>
      <View style={styles.display}>
        <View style={styles.heading}>
          <CircleCheck size={20} color={colors.success} aria-hidden />
          <Text variant="item" role="alert" color={colors.success}>
            {done}
          </Text>
        </View>
        <Text selectable variant="readout" color={colors.readout}>
          {url}
        </Text>
      </View>
      {receipt.asFirstSent && <Banner message={AS_FIRST_SENT_MESSAGE} />}
      <Button kind="primary" icon={Copy} label="Copy link" onPress={() => copyLink(url)} />
      <WhileNotSigningIn service={service}>
        <ButtonRow>
          {links.share && (
            <RowButton
              icon={Share2}
              label="Send"
              aria-label="Send to another app"
              onPress={() => links.share?.(textToShare(title, url)).catch(noticeFailure)}
            />
          )}
          <RowButton
            role="link"
            icon={ExternalLink}
            label="Open"
            onPress={() => links.open(url).catch(noticeFailure)}
          />
          {share.destination === 'listenLink' ? (
            <TakeDownButton uploadId={share.id} ownerId={share.userId} title={title} />
          ) : (
            <RowButton
              label={share.destination === 'mastodon' ? 'Post again' : 'Upload again'}
              onPress={() => forgetShares(({ id }) => id === share.id)}
            />
          )}
        </ButtonRow>
      </WhileNotSigningIn>
    </>
  );
}

const styles = StyleSheet.create({
  display: { padding: space.lg, gap: space.sm, borderRadius: radius.panel, backgroundColor: colors.well },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
