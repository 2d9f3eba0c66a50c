// A remix as the text after a link's #: a format number, a dot, and its JSON in zlib and base64url.
import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { deflate, Inflate } from 'pako';
import { MAX_REMIX_BYTES } from '@/config/limits';
import { MAX_REMIX_LINK_LENGTH } from '../core/contract/hosting';
import type { Catalogue } from '../core/pack/catalogue';
import { bareDocument } from '../core/remix/bareDocument';
import { parseRemix } from '../core/remix/parseRemix';
import type { Remix } from '../core/remix/schema';

const FORMAT = 1;

/** What most documents say, which a link then need not. Every link of this format depends on it, so it never changes. */
const DICTIONARY = new TextEncoder().encode(
  '"effects":{"delay":{"enabled":true,"timeBeats":0.75,"feedback":0.5,"wet":0.},"lowFilter":{"cutoffHz":"resonance":' +
    '"looper":{"lengthBeats":"looping":false,"region":{"endBar":"key":" minor major","muted":true,"solo":true,"dry":true,' +
    '"pads":[{"lane":/kick/drums/hats/clap/snare/bass/lead/pad/chords/vocal/riser/impact"loopOrder":["' +
    '"looper.engaged":"looper.enabled":"looper.lengthBeats":[[0,0.5],[0.5,0.25],[0.75,0.125]]"lowFilter.enabled":' +
    '"highFilter.enabled":"delay.enabled":"delay.timeBeats":"delay.feedback":[[0,0.6]],"delay.wet":[[0,0],[1,0.' +
    '"lowFilter.resonance":"highFilter.resonance":"Stutter","Muffle","Echo out","Fade in","Fade out",' +
    '"curves":{"volume":[[0,1],[1,0]]}},{"name":"Open up","curves":{"lowFilter.cutoffHz":[[0,150],[1,20000]]' +
    '"moves":[{"name":"Sweep up","curves":{"highFilter.cutoffHz":[[0,20],[1,6000]]}}],' +
    '"sections":[{"name":"Intro","startBar":0},{"name":"Build","Break","Outro","Drop 2","plays":2},' +
    '{"version":2,"title":" remix","bpm":12,"lanes":[{"volume":0.8,"clips":[{"loopId":"' +
    '","startBar":16,"bars":16,"offsetBars":2,"loopBars":8}]},{"clips":[{"loopId":"","startBar":0,"bars":8,"loopBars":4},{"loopId":"',
);

/** Null for a remix that is too large for a link. */
export function linkTextOf(remix: Remix): string | null {
  const json = JSON.stringify(bareDocument(remix));
  const text = `${FORMAT}.${toBase64url(deflate(json, { level: 9, dictionary: DICTIONARY }))}`;
  return text.length <= MAX_REMIX_LINK_LENGTH ? text : null;
}

export type LinkFlaw = 'damaged' | 'newer' | 'tooLarge';
export type ReadLink = { remix: Remix; flaw?: undefined } | { remix?: undefined; flaw: LinkFlaw };

class Swollen extends Error {}

/** zlib's checksum tells a link that was cut or altered. */
function unpack(base64: string): unknown {
  const inflater = new Inflate({ dictionary: DICTIONARY, windowBits: 15 });
  const keep = inflater.onData.bind(inflater);
  let bytes = 0;
  inflater.onData = (chunk) => {
    bytes += chunk.length;
    if (bytes > MAX_REMIX_BYTES) throw new Swollen();
    keep(chunk);
  };
  inflater.push(fromBase64url(base64), true);
  if (inflater.err || !inflater.ended) throw new Error(inflater.msg);
  return JSON.parse(new TextDecoder().decode(inflater.result));
}

export function readLinkText(text: string, catalogue: Catalogue): ReadLink {
  // Chat apps often take the sentence's full stop or bracket for part of the link.
  const [whole = '', format, base64] = /^(\d+)\.([\w-]*)/.exec(text) ?? [];
  if (Number(format) > FORMAT) return { flaw: 'newer' };
  if (whole.length > MAX_REMIX_LINK_LENGTH) return { flaw: 'tooLarge' };
  try {
    const { remix, flaw } = parseRemix(unpack(base64), catalogue);
    return flaw ? { flaw } : { remix: { ...remix, motionEnabled: false } };
  } catch (error) {
    return { flaw: error instanceof Swollen ? 'tooLarge' : 'damaged' };
  }
}
