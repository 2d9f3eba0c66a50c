import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Page } from '@/components/Page';
import type { StackPageProps } from '@/config/routes';
import { space, TWO_COLUMN_WIDTH, WIDE_WINDOW } from '@/config/theme';
import { ConnectedAccounts } from '@/features/accounts/ConnectedAccounts';
import { BackupSetting } from '@/features/backup/BackupSetting';
import { catalogue } from '@/features/catalogue/catalogue';
import { BufferSetting } from '@/features/settings/BufferSetting';
import { Credits } from '@/features/settings/Credits';
import { MemoryUse } from '@/features/settings/MemoryUse';
import { OfflineSetting } from '@/features/settings/OfflineSetting';
import { SensitivitySetting } from '@/features/settings/SensitivitySetting';
import { SettingsGroup } from '@/features/settings/SettingsGroup';
import { SharedLinks } from '@/features/sharing/SharedLinks';
import { returnToTab } from './returnToTab';

export function SettingsPage({ navigation }: StackPageProps<'Settings'>) {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  return (
    <Page title="Settings" onBack={navigation.goBack} maxWidth={wide ? TWO_COLUMN_WIDTH : undefined}>
      <ScrollView contentContainerStyle={[styles.content, wide && styles.columns]}>
        <View style={wide && styles.column}>
          <SensitivitySetting />
          <BufferSetting />
          <OfflineSetting pack={catalogue()} />
          <BackupSetting onRemixOpened={() => returnToTab(navigation, 'Studio')} />
          <MemoryUse />
        </View>
        <View style={wide && styles.column}>
          <SettingsGroup title="Accounts">
            <ConnectedAccounts />
          </SettingsGroup>
          <SharedLinks />
          <Credits pack={catalogue()} />
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  columns: { flexDirection: 'row', gap: space.xl },
  column: { flex: 1 },
});
