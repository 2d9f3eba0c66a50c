// Holds the manual to the code: its examples run, and what it names exists.
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import slugify from '@sindresorhus/slugify';
import { program } from 'commander';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { peak } from '@/services/core/testing/measures';
import { readManifest } from '../packs/builder/manifest/readManifest';
import { loopSchema, manifestSchema, trackSchema } from '../packs/builder/manifest/schema';
import { Problems } from '../packs/builder/problems';
import { readSettings } from '../server/settings';
import { DEMO_PACK_DIR } from './packagePaths';

// Command lines go through the real parser, and stop short of serving or building.
vi.mock('./commands/serve', () => ({ serve() {} }));
vi.mock('./commands/site', () => ({ site() {} }));
vi.mock('./commands/pack', () => ({ pack() {} }));
vi.mock('./commands/render', () => ({ render() {} }));
vi.mock('./commands/operator', () => ({ add() {}, list() {}, remove() {} }));

const read = (file: string) => readFileSync(file, 'utf8');
const pages = [
  ...readdirSync('.'),
  ...readdirSync('docs', { recursive: true }).map((name) => `docs/${name}`),
].filter((name) => /^(docs\/.*|README|CHANGELOG|LOOK|NOTICES)\.md$/.test(name));

const FENCE = /^```(\w*)\n(.*?)^```$/gms;
const prose = (page: string) => read(page).replace(FENCE, '');
const captured = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);
const spans = (page: string) => captured(prose(page), /`([^`]+)`/g).map((span) => span.replace(/\s+/g, ' '));
const blocks = (page: string, language: string) =>
  [...read(page).matchAll(FENCE)].filter((match) => match[1] === language).map((match) => match[2]);

const commandLines = (page: string) =>
  [...spans(page), ...blocks(page, 'sh').flatMap((block) => block.split(/\n| && /))].map((line) =>
    line.replace(/ +#.*/, ''),
  );

/** Pairs each find with its page. Finding nothing means that the search is broken. */
function everywhere(find: (page: string) => string[], only = /./): [string, string][] {
  const found = pages.flatMap((page) =>
    [...new Set(find(page))].filter((text) => only.test(text)).map((text): [string, string] => [page, text]),
  );
  expect(found).not.toEqual([]);
  return found;
}

const folder = mkdtempSync(join(tmpdir(), 'docs-'));
afterAll(() => rmSync(folder, { recursive: true }));

function written(name: string, text: string): string {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

describe('examples', () => {
  it.each(everywhere((page) => blocks(page, 'json')))('%s: the remix renders', async (_, json) => {
    const { render } = await vi.importActual<typeof import('./commands/render')>('./commands/render');
    const out = join(folder, 'remix.flac');
    await render(written('remix.json', json), { pack: DEMO_PACK_DIR, out });
    const [left] = await decodeFlac(readFileSync(out));
    expect(peak(left)).toBeGreaterThan(3000);
  });

  it.each(everywhere((page) => blocks(page, 'yaml')))('%s: the manifest is valid', async (_, yaml) => {
    const isListOfLoops = yaml.startsWith('-');
    const whole = isListOfLoops
      ? `artist: A\ntracks:\n- title: T\n  loops:\n${yaml.replace(/^/gm, '  ')}`
      : yaml;
    const problems = new Problems();
    await readManifest(written('pack.yaml', whole), problems);
    expect(problems.any, problems.report('The example').message).toBe(false);
  });

  it.each(everywhere((page) => blocks(page, 'sh'), /^export /))('%s: the settings suffice', (_, script) => {
    const environment = Object.fromEntries(captured(script, /(\w+=\S+)/g).map((pair) => pair.split('=')));
    expect(Object.keys(readSettings(environment))).toEqual(expect.arrayContaining(Object.keys(environment)));
  });
});

describe('commands', () => {
  const { scripts } = JSON.parse(read('package.json'));
  const words = (line: string) => line.match(/"[^"]*"|\S+/g);

  beforeAll(async () => {
    // It declares the commands on commander's one program, and parses a first line.
    process.argv = ['node', 'music-remix', 'serve'];
    await import('./main');
  });

  it.each(everywhere(commandLines, /^(music-remix|npm start --) /))('%s: %s', async (_, line) => {
    const [, ...args] = words(line.replace('npm start --', 'music-remix serve'));
    await expect(program.parseAsync(args, { from: 'user' })).resolves.toBe(program);
  });

  it.each(everywhere(commandLines, /^npm (run|test|start)\b/))('%s: %s', (_, line) => {
    const [, script, args = ''] = /^npm (?:run )?(?:-s )?(\S+)(?: -- (.*))?/.exec(line);
    expect(scripts).toHaveProperty([script]);
    for (const subject of script === 'bench' ? (words(args) ?? []) : []) {
      expect(subject === '--all' || existsSync(`bench/${subject}.bench.ts`), subject).toBe(true);
    }
  });
});

describe('references', () => {
  const anchorsOf = (page: string) =>
    captured(prose(page), /^#+ (.*)/gm).map((heading) => slugify(heading, { decamelize: false }));
  const linksOf = (page: string) => captured(prose(page), /\]\((?!https:)([^)]+)\)/g);
  const targetOf = (page: string, link: string) =>
    link.startsWith('#') ? page : join(dirname(page), link.split('#')[0]);

  it.each(everywhere(linksOf))('%s links to %s', (page, link) => {
    expect(existsSync(targetOf(page, link))).toBe(true);
    if (link.includes('#')) expect(anchorsOf(targetOf(page, link))).toContain(link.split('#')[1]);
  });

  it('leads from the README to every page', () => {
    const reached = linksOf('README.md').map((link) => targetOf('README.md', link));
    expect([...reached, 'README.md']).toEqual(expect.arrayContaining(pages));
  });

  const SOURCE_PATH = /(?<![\w/.-])((?:src|server|packs|cli|scripts|tests|bench|\.ci)\/[\w./-]*)/g;
  const pathsOf = (page: string) => commandLines(page).flatMap((line) => captured(line, SOURCE_PATH));
  it.each(everywhere(pathsOf))('%s names %s', (_, path) => expect(existsSync(path)).toBe(true));

  it('names the test of each acceptance check', () => {
    const rows = [...read('docs/developers/acceptance.md').matchAll(/^\| (\d+) .*`(.+)`/gm)];
    expect(rows).toHaveLength(11);
    for (const [, check, file] of rows) expect(read(file)).toContain(`acceptance check ${check}:`);
  });

  it('covers every benchmark, manifest field and publisher’s setting', () => {
    const expectNamed = (page: string, names: string[]) =>
      expect(names.filter((name) => !spans(page).includes(name))).toEqual([]);
    expectNamed('docs/performance.md', captured(readdirSync('bench').join(), /(\w+)\.bench\.ts/g));
    expectNamed('docs/publishers/publishing.md', Object.keys(JSON.parse(read('publisher.json'))));
    // Only the tool writes `stamp`.
    const fields = [manifestSchema, trackSchema, loopSchema].flatMap(({ shape }) => Object.keys(shape));
    expectNamed(
      'docs/publishers/packs.md',
      fields.filter((field) => field !== 'stamp'),
    );
  });
});
