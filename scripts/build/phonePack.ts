import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { assetsOf } from '@/services/core/pack/packFiles';
import { readPack } from '../../packs/readPack';

/** Writes `#phone/pack`. A bundler takes only files that are named in an import, so each gets one. */
export async function bundlePack(packDir: string, outDir: string): Promise<void> {
  const index = await readPack(packDir);
  const assets = [...new Set(assetsOf(index))];
  // Numbered, because Android folds case and drops hyphens from names, which could make two files one.
  const copies = assets.map((asset, number) => `assets/${number}${extname(asset)}`);

  await rm(join(outDir, 'assets'), { recursive: true, force: true });
  await mkdir(join(outDir, 'assets'), { recursive: true });
  await Promise.all(
    assets.map((asset, number) => copyFile(join(packDir, asset), join(outDir, copies[number]))),
  );

  const lines = [
    ...copies.map((copy, number) => `import file${number} from './${copy}';`),
    `export const assets = { ${assets.map((asset, number) => `${JSON.stringify(asset)}: file${number}`).join(', ')} };`,
    `export const index = JSON.parse(${JSON.stringify(JSON.stringify(index))});`,
  ];
  await writeFile(join(outDir, 'pack.js'), lines.join('\n'));
}
