import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, join, posix, resolve } from 'node:path';
import { PACK_INDEX_FILE } from '@/services/core/pack/format';
import { slugOf } from '../ids/slugs';
import { AUDIO_FILE, isVisible } from '../stems/findStems';
import { byName } from '../wording';

export interface FoundTrack {
  id?: string;
  title: string;
  /** Both from the album's folder. */
  stems: string;
  cover?: string;
}

const PICTURE = /\.(png|jpe?g|webp|tiff?)$/i;
const COVER_WORDS = /cover|front|folder|art/i;
const STEM_FILE = /\.stem\.(mp4|m4a)$/i;

/** "03 - Night_Bus (Stems) 132bpm" is "Night Bus", but "99 Problems" keeps its number. */
export function titleFrom(name: string, artist: string): string {
  const title = name
    .normalize()
    .replace(STEM_FILE, '')
    .replace(/^(\d{1,2}\s*[._)–-]+\s*|0\d\s+)(?=\D)/, '')
    .replaceAll('_', ' ')
    .replace(/[([]?\b([\d.]+\s*bpm|stems|multitracks?)\b[)\]]?/gi, ' ')
    .split(/\s[-–](?:\s|$)/)
    .map((part) => part.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return title.filter((part) => title.length === 1 || slugOf(part) !== slugOf(artist)).join(' - ') || name;
}

function contentsOf(folder: string) {
  const names = readdirSync(folder, { withFileTypes: true })
    .filter(isVisible)
    .map(({ name }) => name)
    .sort(byName);
  const isFolder = (name: string) => statSync(join(folder, name), { throwIfNoEntry: false })?.isDirectory();
  const pictures = names.filter((name) => PICTURE.test(name));
  return {
    // A pack that was built here is no track.
    folders: names.filter((name) => isFolder(name) && !existsSync(join(folder, name, PACK_INDEX_FILE))),
    audio: names.filter((name) => !isFolder(name) && AUDIO_FILE.test(name)),
    pictures,
    cover: pictures.find((name) => COVER_WORDS.test(name)),
  };
}

/** The tracks in an album's folder: one for each folder of stems and each stem file, or else the folder itself. */
export function findTracks(album: string, artist: string): FoundTrack[] {
  const top = contentsOf(album);
  const coverFor = (title: string) =>
    top.pictures.find((name) => slugOf(titleFrom(name.replace(PICTURE, ''), artist)) === slugOf(title)) ??
    top.cover ??
    (top.pictures.length === 1 ? top.pictures[0] : undefined);
  function trackOf(name: string, stems: string, cover?: string): FoundTrack {
    const title = titleFrom(name, artist);
    return { title, stems, cover: cover ?? coverFor(title) };
  }

  const tracks = top.folders.flatMap((name) => {
    const own = contentsOf(join(album, name));
    const stems = [name, ...own.folders.map((inner) => posix.join(name, inner))]
      .map((path) => ({ path, count: contentsOf(join(album, path)).audio.length }))
      .reduce((most, other) => (other.count > most.count ? other : most));
    const cover = own.cover ?? own.pictures[0];
    return stems.count > 0 ? trackOf(name, `${stems.path}/`, cover && posix.join(name, cover)) : [];
  });
  tracks.push(...top.audio.filter((name) => STEM_FILE.test(name)).map((name) => trackOf(name, name)));
  if (tracks.length === 0 && top.audio.length > 0) tracks.push(trackOf(basename(resolve(album)), './'));

  const slugs = tracks.map(({ title }) => slugOf(title));
  return tracks.map((track, index) =>
    slugs[index] && slugs.indexOf(slugs[index]) === index
      ? track
      : { id: `${slugs[index] || 'track'}-${index + 1}`, ...track },
  );
}
