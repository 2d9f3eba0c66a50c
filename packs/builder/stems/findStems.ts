import { readdir } from 'node:fs/promises';
import { Problem } from '../problems';

const AUDIO_FILE = /\.(wave?|bwf|w64|aif[fc]?|caf|flac|mp3|m4a|og[ga]|opus)$/i;
const LOSSY_FILE = /\.(mp3|m4a|og[ga]|opus)$/i;

/** The names of a folder's audio files and of its folders. Hidden files and all else are strays. */
export async function findStems(folder: string): Promise<{ files: string[]; folders: string[] }> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(() => {
    throw new Problem(`${folder} was not found, or is not a folder of stems.`);
  });
  const visible = entries.filter(({ name }) => !name.startsWith('.') && name !== '__MACOSX');
  const files = visible
    .filter((entry) => !entry.isDirectory() && AUDIO_FILE.test(entry.name))
    .map((entry) => entry.name)
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    // Of one stem saved twice, the first is used.
    .sort((a, b) => Number(LOSSY_FILE.test(a)) - Number(LOSSY_FILE.test(b)));
  if (files.length === 0) throw new Problem(`${folder} has no WAV, AIFF, FLAC, MP3, M4A or Ogg files in it.`);
  return { files, folders: visible.filter((entry) => entry.isDirectory()).map((entry) => entry.name) };
}
