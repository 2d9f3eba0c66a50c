import FolderOpen from 'lucide-react-native/icons/folder-open';
import { RowButton } from '@/components/ButtonRow';
import { SettingsGroup } from '../settings/SettingsGroup';
import { BackupButtons } from './BackupButtons';
import { openFile } from './backupWork';

const NOTE =
  'One file holds every remix and recording, and no account. Opening it on any device adds them to what is there. A remix file opens here too.';

export const BackupSetting = ({ onRemixOpened }: { onRemixOpened: () => void }) => (
  <SettingsGroup title="Backup" note={NOTE}>
    <BackupButtons>
      <RowButton
        icon={FolderOpen}
        label="Open a file"
        onPress={async () => (await openFile()) && onRemixOpened()}
      />
    </BackupButtons>
  </SettingsGroup>
);
