import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { v4 as uuid } from 'uuid';
import { createFolder, fileNamed, withHandle } from '../files/createFolder';
import { exporterOn, type Draft, type ExportPlatform } from './Exporter';
import { createWebViews } from './phone/createWebViews';

const draftsFolder = () => new Directory(Paths.cache, 'exports');

function draft(name: string, type: string): Draft {
  const folder = new Directory(draftsFolder(), uuid());
  const file = fileNamed(folder, name);
  let finished = false;
  return {
    async write(position, bytes) {
      if (!file.exists) file.create({ intermediates: true });
      await withHandle(file, FileMode.ReadWrite, (handle) => {
        handle.offset = position;
        return handle.writeBytes(bytes);
      });
    },
    erase: async () => void (file.exists && file.delete()),
    finish() {
      finished = true;
      return { name, type, sizeBytes: file.size, body: file.uri, uri: file.uri };
    },
    // The app that was given a finished file may read it much later. That one goes at the next launch.
    discard: () => void (!finished && folder.exists && folder.delete()),
  };
}

const share: ExportPlatform['share'] = async ({ uri, name, type }, text) => {
  if (Platform.OS === 'ios') {
    const { action } = await Share.share({ url: uri, message: text });
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  }
  // Neither Expo nor React Native can give Android's sheet a file and a text together.
  const copied = text !== '' && (await setStringAsync(text));
  await shareAsync(uri, { mimeType: type, dialogTitle: name });
  return copied ? 'textCopied' : 'shared';
};

const readAsset: ExportPlatform['readAsset'] = async (source) => {
  // An Android build's images claim to be downloaded already, under a resource's name that is no file. A copy does not.
  const { name, type, hash, uri } = Asset.fromModule(source as number);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri!).bytes();
};

export function createExporter() {
  const leftOver = draftsFolder();
  if (leftOver.exists) leftOver.delete();
  return exporterOn(
    { ...createWebViews(), draft, canShare: () => true, share, download: null, readAsset },
    createFolder(),
  );
}
