import { v4 as uuid } from 'uuid';
import { SONG_BARS } from '@/config/limits';
import type { BarRange } from '../engine/protocol';
import { cutClip } from './cutRules';
import { clipEndBar, clipsOf, orderedLoopIds, type Block } from './extent';
import { cutMove, withMoves } from './moveRules';
import type { Rule } from './refusal';
import type { Remix, Section } from './schema';

/** Bars of the song as it stands, or so many empty ones. */
export type Piece = BarRange | number;

type Shifted = BarRange & { shiftBars: number };

function laidOut(pieces: Piece[]): Shifted[] {
  let bar = 0;
  return pieces.flatMap((piece) => {
    const landing = bar;
    bar += typeof piece === 'number' ? piece : piece.endBar - piece.startBar;
    return typeof piece === 'number' ? [] : { ...piece, shiftBars: landing - piece.startBar };
  });
}

/** What first comes of an item keeps its id. */
function carried<Item extends Block & { id: string }>(
  items: Item[],
  pieces: Shifted[],
  cut: (item: Item, startBar: number, endBar: number) => Item,
): Item[] {
  const seen = new Set<Item>();
  return pieces.flatMap((piece) =>
    items.flatMap((item) => {
      const startBar = Math.max(item.startBar, piece.startBar);
      const endBar = Math.min(clipEndBar(item), piece.endBar);
      if (startBar >= endBar) return [];
      const id = seen.has(item) ? uuid() : item.id;
      seen.add(item);
      return { ...cut(item, startBar, endBar), id, startBar: startBar + piece.shiftBars };
    }),
  );
}

/** A region that is cut or torn apart no longer marks what it did, so it goes. */
function carriedRegion({ region }: Remix, pieces: Shifted[]): BarRange | null {
  const piece = region && pieces.find((at) => at.startBar <= region.startBar && region.endBar <= at.endBar);
  if (!piece || region.startBar + piece.shiftBars >= SONG_BARS) return null;
  return {
    startBar: region.startBar + piece.shiftBars,
    endBar: Math.min(SONG_BARS, region.endBar + piece.shiftBars),
  };
}

/** Lays pieces of the song end to end, as tape is spliced, with their clips and moves and under the given sections. */
export function splice(remix: Remix, pieces: Piece[], sections: Section[]): ReturnType<Rule> {
  const shifted = laidOut(pieces);
  const moves = carried(remix.moves, shifted, cutMove);
  const spliced: Remix = {
    ...remix,
    loopOrder: orderedLoopIds(remix),
    lanes: remix.lanes.map((lane) => ({ ...lane, clips: carried(lane.clips, shifted, cutClip) })),
    region: carriedRegion(remix, shifted),
    sections,
  };
  const overflows =
    [...clipsOf(spliced), ...moves].some((block) => clipEndBar(block) > SONG_BARS) ||
    sections.some(({ startBar }) => startBar >= SONG_BARS);
  return overflows ? 'songFull' : withMoves(spliced, moves);
}
