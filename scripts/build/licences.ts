import { readFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';

async function noticeOf(packageDir: string): Promise<string> {
  const { name, version, license } = JSON.parse(await readFile(`${packageDir}/package.json`, 'utf8'));
  const files = await glob('{licen[cs]e,copying,notice}*', {
    cwd: packageDir,
    absolute: true,
    caseSensitiveMatch: false,
  });
  const texts = await Promise.all(files.sort().map((file) => readFile(file, 'utf8')));
  return [`${name} ${version} (${license})`, ...texts].join('\n\n').trim();
}

/** The licence of every package that has a file among `sources`. Most ask to be shipped with their code. */
export async function licencesOf(sources: string[]): Promise<string> {
  const packageDirs = sources.flatMap(
    (source) => /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
  );
  const notices = await Promise.all([...new Set(packageDirs)].sort().map(noticeOf));
  return `${notices.join(`\n\n${'-'.repeat(80)}\n\n`)}\n`;
}
