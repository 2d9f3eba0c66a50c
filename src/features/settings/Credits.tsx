import { Linking } from 'react-native';
import { KeyRow, RowKey } from '@/components/KeyRow';
import { showNotice } from '@/components/notices';
import { Text } from '@/components/Text';
import { publisher } from '@/config/publisher';
import { colors } from '@/config/theme';
import type { Pack } from '@/services/pack/format';
import { SettingsGroup } from './SettingsGroup';

const TYPEFACES =
  'Typefaces: Barlow and Share Tech Mono, under the SIL Open Font License. Icons: Lucide, under the ISC License.';

const open = (url: string, shown: string) =>
  Linking.openURL(url).catch(() => showNotice(`No app could open ${shown}.`));

export function Credits({ pack }: { pack: Pick<Pack, 'artist' | 'licence' | 'credits'> }) {
  const { contactEmail, privacyPolicyUrl } = publisher;
  return (
    <SettingsGroup title="Credits">
      <Text variant="item">{`Music by ${pack.artist}`}</Text>
      {[`Licence: ${pack.licence}`, ...pack.credits, TYPEFACES].map((line) => (
        <Text key={line} variant="small" color={colors.muted}>
          {line}
        </Text>
      ))}
      <KeyRow>
        {privacyPolicyUrl && (
          <RowKey
            role="link"
            label="Privacy policy"
            onPress={() => open(privacyPolicyUrl, privacyPolicyUrl)}
          />
        )}
        {contactEmail && (
          <RowKey
            role="link"
            label="Contact us"
            onPress={() => open(`mailto:${contactEmail}`, contactEmail)}
          />
        )}
      </KeyRow>
    </SettingsGroup>
  );
}
