import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Problem } from '../problems';
import { byName } from '../wording';

export const AUDIO_FILE = /\.(wave?|bwf|w64|aif[fc]?|caf|flac|mp3|m4a|stem\.mp4|og[ga]|opus)$/i;
const LOSSY_FILE = /\.(mp3|m4a|mp4|og[ga]|opus)$/i;

export const isVisible = ({ name }: { name: string }): boolean =>
  !name.startsWith('.') && name !== '__MACOSX';

export interface StemFolder {
  files: string[];
  folders: string[];
  /** The path is that of one file, which holds all the stems. */
  isOneFile?: boolean;
}

/** The names of a folder's audio files and of its folders. Hidden files and all else are strays. */
export async function findStems(folder: string): Promise<StemFolder> {
  const entries = await readdir(folder, { withFileTypes: true }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOTDIR' && AUDIO_FILE.test(folder)) return null;
    throw new Problem(`${folder} was not found, or is not a folder of stems.`);
  });
  if (!entries) return { files: [basename(folder)], folders: [], isOneFile: true };
  const visible = entries.filter(isVisible);
  const files = visible
    .filter((entry) => !entry.isDirectory() && AUDIO_FILE.test(entry.name))
    .map((entry) => entry.name)
    .sort(byName)
    // Of one stem saved twice, the first is used.
    .sort((a, b) => Number(LOSSY_FILE.test(a)) - Number(LOSSY_FILE.test(b)));
  if (files.length === 0) throw new Problem(`${folder} has no WAV, AIFF, FLAC, MP3, M4A or Ogg files in it.`);
  return { files, folders: visible.filter((entry) => entry.isDirectory()).map((entry) => entry.name) };
}
