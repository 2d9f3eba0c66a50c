import { VIDEO_SIZE } from '../job';
import type { Box } from './canvas';

/** What TikTok, Reels and Shorts leave free of their bars, buttons and captions. Only ornament lies outside. */
export const SAFE: Box = { x: 96, y: 170, width: 528, height: 810 };
export const CENTRE_X = VIDEO_SIZE.width / 2;

export const PAD_GAP = 10;
export const METER_HEIGHT = 34;
export const INVITATION_HEIGHT = 112;

const GAP = 28;
const LARGEST_COVER = 470;
/** By the number of rows. */
const PAD_HEIGHTS = [0, 112, 92, 72, 58];

function padGrid(count: number) {
  const rows = count <= 4 ? Math.min(1, count) : Math.ceil(count / 4);
  const columns = rows > 0 ? Math.ceil(count / rows) : 1;
  const width = (SAFE.width + PAD_GAP) / Math.max(3, columns) - PAD_GAP;
  return { rows, columns, width: Math.floor(width), height: PAD_HEIGHTS[rows] };
}

/** From the top: covers, words, then the panel of pads and effects. The cover takes what the rest leaves. */
export function layOut(wordsHeight: number, padCount: number, hasEffects: boolean) {
  const { rows, columns, width, height } = padGrid(padCount);
  const padsHeight = rows * (height + PAD_GAP);
  const playedHeight = padsHeight + (hasEffects ? METER_HEIGHT : -PAD_GAP);
  const panelHeight = Math.max(INVITATION_HEIGHT, playedHeight);
  const room = SAFE.height - wordsHeight - panelHeight - 2 * GAP;
  const coverSize = Math.min(LARGEST_COVER, room);
  const top = Math.round(SAFE.y + (room - coverSize) / 2);
  const wordsY = top + coverSize + GAP;
  const panel: Box = { x: SAFE.x, y: wordsY + wordsHeight + GAP, width: SAFE.width, height: panelHeight };
  const pads = Array.from({ length: padCount }, (_, index): Box => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, padCount - row * columns);
    const left = CENTRE_X - (inRow * (width + PAD_GAP) - PAD_GAP) / 2;
    const x = Math.round(left + (index % columns) * (width + PAD_GAP));
    return { x, y: panel.y + row * (height + PAD_GAP), width, height };
  });
  return { coverSize, coverY: top + coverSize / 2, wordsY, panel, pads, metersY: panel.y + padsHeight };
}
