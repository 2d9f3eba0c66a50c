import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { DEMO_PACK_DIR } from '../../../cli/packagePaths';
import { readPack } from '../../../packs/readPack';
import { linkTextIn } from '../address/Address';
import { catalogueOf } from '../core/pack/catalogue';
import { createRemix } from '../core/remix/schema';
import { scoreOf } from '../core/remix/score';
import { setEffect, setLane } from '../core/remix/settingRules';
import { starterOf } from '../core/remix/starter';
import { applied } from '../core/remix/testing/remixes';
import { linkTextOf, readLinkText } from './linkText';

const catalogue = catalogueOf(await readPack(DEMO_PACK_DIR));
const starters = catalogue.tracks.map((track) =>
  createRemix({ title: `${track.title} remix`, ...starterOf(track) }),
);
const text = linkTextOf(starters[0])!;
const read = (linkText: string) => readLinkText(linkText, catalogue);
const packed = (json: string) => `1.${deflateSync(json).toString('base64url')}`;

describe('a link', () => {
  it.each(starters)('of $title is under 800 characters, and gives the same score', (remix) => {
    const link = `https://remix.example.com/#${linkTextOf(remix)}`;
    expect(link.length).toBeLessThan(800);
    expect(scoreOf(read(linkTextIn(link)!).remix!, catalogue)).toEqual(scoreOf(remix, catalogue));
  });

  it('keeps its title as text and its settings, and no id, date or motion', () => {
    const own = applied(
      {
        ...starters[0],
        title: '<b>夜</b> & "🎧"',
        motionEnabled: true,
        createdAt: '2020-01-01T00:00:00.000Z',
      },
      setEffect('delay', { enabled: true, wet: 0.8 }),
      setLane(7, { muted: true, name: 'Last' }),
    );
    const { remix } = read(linkTextOf(own)!);
    expect(remix).toMatchObject({ title: own.title, motionEnabled: false, effects: own.effects });
    expect(remix!.lanes[7]).toMatchObject({ muted: true, name: 'Last' });
    expect([remix!.id === own.id, remix!.createdAt === own.createdAt]).toEqual([false, false]);
  });

  it('opens with a sentence’s full stop or bracket after it', () => {
    expect(read(`${text}).`).remix?.title).toBe(starters[0].title);
  });

  it('of format 1 opens for good', () => {
    expect(read('1.ePmdHG9Qw-4h79SCEph3LM0R3sERvKCAQrcZHmaxtQBJZR_9').remix).toMatchObject({
      title: 'Kept',
      bpm: 97,
      sections: [{ name: 'Drop', plays: 2 }],
    });
  });

  it('is refused wherever it is cut or altered', () => {
    for (let at = 2; at < text.length; at++) {
      expect(read(text.slice(0, at)).flaw).toBe('damaged');
      const altered = read(text.slice(0, at) + (text[at] === 'A' ? 'g' : 'A') + text.slice(at + 1));
      // A few bits are padding, or say the same thing in another way.
      if (!altered.flaw) expect(linkTextOf(altered.remix)).toBe(text);
    }
  });

  it.each([
    ['of a newer format', `2${text.slice(1)}`, 'newer'],
    ['of a newer document', packed('{"version":3}'), 'newer'],
    ['that is huge', `1.${'A'.repeat(5e6)}`, 'tooLarge'],
    ['that swells when unpacked', packed(' '.repeat(2e7)), 'tooLarge'],
    ['that holds no remix', packed('{"version":2,"bpm":1}'), 'damaged'],
  ])('%s is refused', (_, linkText, flaw) => expect(read(linkText).flaw).toBe(flaw));
});
