import { readFile, stat } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, visit, type YAMLMap } from 'yaml';
import type { Problems } from '../problems';

const MAX_MANIFEST_MB = 2;
/** Enough for every loop of a large pack to share fields through an anchor. */
const MAX_ALIAS_USES = 10_000;

const QUOTE_SIGNS = 'Put quotes round text that starts with a sign';

export interface YamlFile {
  data: unknown;
  /** The line of the value at `path`, or of the nearest thing that would hold it. */
  lineOf(path: readonly PropertyKey[]): number;
}

async function readText(file: string): Promise<string> {
  const entry = await stat(file).catch(() => null);
  if (!entry?.isFile()) throw new Error(`There is no manifest at ${file}. Give the path of a YAML file.`);
  if (entry.size > MAX_MANIFEST_MB * 1e6) {
    throw new Error(`${file} is not a manifest: it is over the limit of ${MAX_MANIFEST_MB} MB.`);
  }
  const text = legacyHookDecode(await readFile(file));
  if (/[\uFFFD\0]/.test(text)) throw new Error(`${file} is not UTF-8 text. Save it as UTF-8 and try again.`);
  // Text pasted from a web page is spaced with no-break spaces, which look the same but are not YAML's.
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/^[ \u00A0-]+|[:,]\u00A0/gm, (gap) => gap.replaceAll('\u00A0', ' '));
}

/** Reads every value as text, and leaves out fields that have none. Throws if the file is not YAML. */
export async function readYaml(file: string, problems: Problems): Promise<YamlFile> {
  const lineCounter = new LineCounter();
  // The parser's own check for repeated fields compares each with every other, which is slow.
  const options = {
    lineCounter,
    schema: 'failsafe',
    merge: true,
    prettyErrors: false,
    uniqueKeys: false,
  } as const;
  const document = parseDocument(await readText(file), options);
  const lineAt = (offset = 0) => lineCounter.linePos(offset).line;
  const invalid = (offset: number | undefined, fault: string) =>
    new Error(`${file}, line ${lineAt(offset)}, is not valid YAML: ${fault}`);

  // The first slip in the syntax makes nonsense of what follows it.
  const [slip] = document.errors;
  if (slip) {
    const advice =
      slip.code === 'BAD_DQ_ESCAPE'
        ? 'Put single quotes round a path that holds a backslash.'
        : 'Indent with spaces, and put quotes round text that holds a colon or starts with a sign.';
    throw invalid(slip.pos[0], `${slip.message}. ${advice}`);
  }

  // In `artist: *NSYNC`, `artist: &ME` and `title: !Yes Sir`, YAML takes the first word for a mark of its own.
  const anchors = new Set<string>();
  const aliases = new Set<string>();
  visit(document, {
    Value: (_, { anchor }) => void (anchor && anchors.add(anchor)),
    Alias(_, { source, range }) {
      if (!anchors.has(source))
        throw invalid(range?.[0], `"*${source}" refers to nothing above it. ${QUOTE_SIGNS}.`);
      aliases.add(source);
    },
  });

  const fieldsOf = new Map<YAMLMap, Map<unknown, unknown>>();
  visit(document, {
    Scalar(_, { anchor, tag, range }) {
      const mark = anchor && !aliases.has(anchor) ? `&${anchor}` : tag?.startsWith('!') && tag;
      if (mark) problems.add(`line ${lineAt(range?.[0])}: "${mark}" would be dropped. ${QUOTE_SIGNS}.`);
    },
    Map(_, map) {
      const fields = new Map<unknown, unknown>();
      fieldsOf.set(map, fields);
      for (const { key, value } of map.items) {
        if (!isScalar(key)) continue;
        if (key.value === 'license') key.value = 'licence';
        if (fields.has(key.value))
          throw invalid(key.range?.[0], `"${key.source}" is given twice. Delete one.`);
        fields.set(key.value, value);
      }
    },
  });

  visit(document, {
    Pair(_, { key, value }) {
      if (!isScalar(key) || (value !== null && !isScalar(value))) return;
      // In `{ title: Hello, World }`, `{ bpm: 127,5 }` and `{ startBar:16 }`, YAML sees a field with no value.
      if (value === null) {
        const advice = 'Put quotes round a value that holds a comma, and a space after each colon';
        problems.add(`line ${lineAt(key.range?.[0])}: "${key.value}" stands alone. ${advice}.`);
        return visit.REMOVE;
      }
      if (value.type === 'PLAIN' && ['', '~', 'null'].includes(String(value.value))) return visit.REMOVE;
      // In `title: Take #2` and `key: F #m`, YAML silently drops all from the # on.
      if (value.type === 'PLAIN' && /^(\d| ?m(in(or)?|aj(or)?)?$)/i.test(value.comment ?? '')) {
        const lost = `"#${value.comment}" would be dropped as a comment`;
        problems.add(`line ${lineAt(value.range?.[0])}: ${lost}. Put quotes round the whole value.`);
      }
    },
  });

  function lineOf(path: readonly PropertyKey[]): number {
    let node: unknown = document.contents;
    for (const step of path) {
      const child = isMap(node) ? fieldsOf.get(node)?.get(step) : isSeq(node) && node.items[Number(step)];
      if (!isNode(child)) break;
      node = child;
    }
    return lineAt(isNode(node) ? node.range?.[0] : 0) || 1;
  }
  try {
    return { data: document.toJS({ maxAliasCount: MAX_ALIAS_USES }), lineOf };
  } catch (cause) {
    throw new Error(`${file} is not valid YAML: ${(cause as Error).message}.`, { cause });
  }
}
