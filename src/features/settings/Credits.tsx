import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { showNotice } from '@/components/notices';
import { Text } from '@/components/Text';
import { publisher } from '@/config/publisher';
import { colors } from '@/config/theme';
import type { Pack } from '@/services/core/pack/format';
import { SettingsGroup } from './SettingsGroup';

const TYPEFACES =
  'Typefaces: Barlow and Share Tech Mono, under the SIL Open Font License. Icons: Lucide, under the ISC License.';

const writeTo = (address: string) =>
  Linking.openURL(`mailto:${address}`).catch(() =>
    showNotice(`No mail app could be opened. Write to ${address}.`),
  );

export function Credits({ pack }: { pack: Pick<Pack, 'artist' | 'licence' | 'credits'> }) {
  const { contactEmail } = publisher;
  return (
    <SettingsGroup title="Credits">
      <Text variant="item">{`Music by ${pack.artist}`}</Text>
      {[`Licence: ${pack.licence}`, ...pack.credits, TYPEFACES].map((line) => (
        <Text key={line} variant="small" color={colors.muted}>
          {line}
        </Text>
      ))}
      {contactEmail && <Button role="link" label="Contact us" onPress={() => writeTo(contactEmail)} />}
    </SettingsGroup>
  );
}
