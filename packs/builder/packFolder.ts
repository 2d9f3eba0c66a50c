import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { readdir } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { onExit } from 'signal-exit';
import { PACK_INDEX_FILE, type Pack } from '@/services/core/pack/format';
import { assetsOf } from '@/services/core/pack/packFiles';
import { readPack } from '../readPack';

const STAGING = '.building';
/** In the staging folder: the id of the process that is building. */
const OWNER = 'owner';

/** Stores a file of the pack under a name made from its content, and returns its path in the pack. */
export type SaveAsset = (kind: 'loops' | 'covers', extension: string, bytes: Uint8Array) => string;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

const busy = (dir: string) =>
  new Error(
    `Another build is writing to ${dir}. Wait for it, or choose another folder. If none is running, delete ${join(dir, STAGING)}.`,
  );

/** What a killed build left behind is no obstacle. An owner's file that is still empty has only just been made. */
function isBeingBuilt(dir: string): boolean {
  try {
    const owner = readFileSync(join(dir, STAGING, OWNER), 'utf8');
    return owner === '' || isRunning(Number(owner));
  } catch {
    return false;
  }
}

function claim(dir: string): void {
  const owner = join(dir, STAGING, OWNER);
  if (existsSync(owner) && !isBeingBuilt(dir)) rmSync(owner, { force: true });
  mkdirSync(dirname(owner), { recursive: true });
  try {
    writeFileSync(owner, String(process.pid), { flag: 'wx' });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'EEXIST' ? busy(dir) : error;
  }
}

/** The pack that a build in `dir` would replace. Refuses a folder that holds something else, or is being built in. */
export async function packToReplace(dir: string): Promise<Pack | null> {
  if (isBeingBuilt(dir)) throw busy(dir);
  const names = await readdir(dir).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error.code === 'ENOTDIR' ? new Error(`${dir} is a file. A pack needs a folder.`) : error;
  });
  if (names.every((name) => name === STAGING || name === '.DS_Store')) return null;
  return readPack(dir).catch((cause) => {
    throw new Error(
      `${dir} has files in it and is not a pack, so it was left alone. Choose a new or empty folder.`,
      { cause },
    );
  });
}

/**
 * Replaces the pack in `dir` with the one that `build` returns. New files join the old ones, and then
 * the index is swapped by one rename, so the folder holds a whole pack at every moment. Only files that
 * the old index names are ever deleted. Writes are synchronous, so that Ctrl-C never tidies up in the midst of one.
 */
export async function replacePack(dir: string, build: (save: SaveAsset) => Promise<Pack>): Promise<Pack> {
  const old = await packToReplace(dir);
  const staging = join(dir, STAGING);
  const firstMade = mkdirSync(dir, { recursive: true });
  claim(dir);
  const tidy = () => {
    rmSync(staging, { recursive: true, force: true });
    if (firstMade) removeIfEmpty(resolve(dir), resolve(firstMade));
  };
  const forgetExit = onExit(tidy);
  try {
    const pack = await build((kind, extension, bytes) => {
      const asset = `${kind}/${createHash('sha256').update(bytes).digest('hex').slice(0, 16)}.${extension}`;
      mkdirSync(join(staging, kind), { recursive: true });
      writeFileSync(join(staging, asset), bytes);
      return asset;
    });
    writeFileSync(join(staging, PACK_INDEX_FILE), JSON.stringify(pack));

    const assets = new Set(assetsOf(pack));
    for (const file of [...assets, PACK_INDEX_FILE]) {
      mkdirSync(dirname(join(dir, file)), { recursive: true });
      renameSync(join(staging, file), join(dir, file));
    }
    for (const asset of old ? assetsOf(old) : []) {
      if (!assets.has(asset)) rmSync(join(dir, asset), { force: true });
    }
    return pack;
  } finally {
    forgetExit();
    tidy();
  }
}

/** Takes away the folders that a failed build made, unless something else has been put in them since. */
function removeIfEmpty(folder: string, topmost: string): void {
  if (readdirSync(folder).length > 0) return;
  rmdirSync(folder);
  if (folder !== topmost) removeIfEmpty(dirname(folder), topmost);
}
