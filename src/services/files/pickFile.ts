import { File } from 'expo-file-system';
import { readRange } from './createFolder';
import type { PickFile } from './PickedFile';

export const pickFile: PickFile = async () => {
  const picked = await File.pickFileAsync();
  if (picked.canceled) return null;
  const file = picked.result;
  return {
    name: file.name,
    sizeBytes: file.size,
    read: (start, end) => readRange(file, start, end),
  };
};
