import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Button } from '@/components/Button';
import { Later } from '@/components/later/Later';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { Awaiting } from '../accounts/Awaiting';
import { noticeFailure } from '../accounts/failureMessage';
import type { Recording } from '../recordings/recordings';
import { textToShare } from '../recordings/takeCredit';
import { services } from '../runtime/services';
import { copyLink } from './copyLink';
import { useRecordingLink, type useRemixLink } from './remixLinks';

const QR_SIZE = 264;

/** Dark on light, whatever the theme: not every camera reads it the other way round. */
function QrCode({ modules }: { modules: boolean[][] }) {
  const path = modules.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <Svg aria-hidden width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${modules.length} ${modules.length}`}>
      <Rect width={modules.length} height={modules.length} fill={colors.text} />
      <Path d={path} fill={colors.ink} />
    </Svg>
  );
}

export function LinkPanel({ query, title }: { query: ReturnType<typeof useRemixLink>; title: string }) {
  const { share } = services().online.links;
  const link = query.data;
  if (!link) return <Awaiting query={query} />;
  if (link.url === null) return <Text color={colors.muted}>{link.why}</Text>;
  const { url, qrCode } = link;
  return (
    <>
      {qrCode && (
        <View role="img" aria-label="QR code of the link" style={styles.code}>
          <Later>
            <QrCode modules={qrCode} />
          </Later>
        </View>
      )}
      <Text variant="small" color={colors.muted} style={styles.words}>
        Friends can play it and make it their own, with no account. The whole remix is in the link.
      </Text>
      <Text selectable variant="readout" color={colors.readout} numberOfLines={1} style={styles.url}>
        {url}
      </Text>
      <View style={styles.buttons}>
        <Button
          kind={share ? 'plain' : 'primary'}
          icon={Copy}
          label="Copy link"
          onPress={() => copyLink(url)}
          style={styles.button}
        />
        {share && (
          <Button
            kind="primary"
            icon={Share2}
            label="Send link"
            onPress={() => share(textToShare(title, url)).catch(noticeFailure)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

export const RemixLinkPanel = ({ recording }: { recording: Recording }) => (
  <LinkPanel query={useRecordingLink(recording)} title={recording.title} />
);

const styles = StyleSheet.create({
  code: {
    width: QR_SIZE,
    height: QR_SIZE,
    backgroundColor: colors.text,
    alignSelf: 'center',
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
  words: { textAlign: 'center' },
  url: { padding: space.sm, borderRadius: radius.button, backgroundColor: colors.well, fontSize: 13 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
