import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { isAbsolute, join, relative, resolve } from 'node:path';
import { PACK_INDEX_FILE } from '@/services/core/pack/format';
import { assetsOf } from '@/services/core/pack/packFiles';
import { readPack } from '../../packs/readPack';

/** What an earlier site would leave behind, since these files' names change with their content. */
const REPLACED_FOLDERS = ['_expo', 'pack'];

const isWithin = (path: string, folder: string) => {
  const way = relative(folder, path);
  return !way.startsWith('..') && !isAbsolute(way);
};

async function checkDestination(outDir: string, sources: string[]): Promise<void> {
  if (
    sources.some(
      (source) => isWithin(resolve(source), resolve(outDir)) || isWithin(resolve(outDir), resolve(source)),
    )
  ) {
    throw new Error(
      `The site cannot be written in ${outDir}, which is too close to its pack or the app. Choose another folder.`,
    );
  }
  const held = existsSync(outDir) ? (await readdir(outDir)).filter((name) => !name.startsWith('.')) : [];
  if (held.length > 0 && !existsSync(join(outDir, 'workers', 'engine.js'))) {
    throw new Error(`${outDir} holds other files. Choose an empty folder, or one with an earlier site.`);
  }
}

/** Expo writes addresses from the host's root. Made relative, they hold in any folder. */
async function makeRelative(outDir: string): Promise<void> {
  const scripts = (await readdir(join(outDir, '_expo'), { recursive: true })).filter((name) =>
    name.endsWith('.js'),
  );
  for (const file of ['index.html', ...scripts.map((name) => join('_expo', name))]) {
    const text = await readFile(join(outDir, file), 'utf8');
    const relativeText = text
      .replace('<base href="/">', '')
      .replaceAll(/"\/(?=_expo\/|assets\/|favicon\.ico)/g, '"./');
    await writeFile(join(outDir, file), relativeText);
  }
}

/** The app and a pack as plain files, for a host that runs nothing of ours. Gives the pack. */
export async function writeSite({
  webDir,
  packDir,
  outDir,
}: Record<'webDir' | 'packDir' | 'outDir', string>) {
  const pack = await readPack(packDir);
  const assets = assetsOf(pack);
  const missing = assets.find((asset) => !existsSync(join(packDir, asset)));
  if (missing) throw new Error(`${packDir} lacks its file ${missing}. Build the pack again.`);
  await checkDestination(outDir, [webDir, packDir]);

  for (const folder of REPLACED_FOLDERS) await rm(join(outDir, folder), { recursive: true, force: true });
  await cp(webDir, outDir, { recursive: true, filter: (file) => !file.endsWith('.br') });
  await makeRelative(outDir);
  for (const asset of [...assets, PACK_INDEX_FILE])
    await cp(join(packDir, asset), join(outDir, 'pack', asset));
  // GitHub Pages would leave out `_expo`, for its underscore.
  await writeFile(join(outDir, '.nojekyll'), '');
  return pack;
}
