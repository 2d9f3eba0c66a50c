import { fonts } from '@/config/theme';
import type { Pen } from './canvas';

export interface TextBlock {
  lines: string[];
  font: string;
  lineHeight: number;
  direction: 'ltr' | 'rtl';
}

interface Room {
  family: string;
  /** The first size at which the text fits is taken. At the last it is cut short. */
  sizes: number[];
  width: number;
  lines: number;
}

type Ruler = Pick<Pen, 'font' | 'measureText'>;

const FIRST_LETTER_IS_RTL = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;

/** Stated, so that the system's font is bold too where it stands in for a heading's. */
export const weightOf = (family: string): string => (family === fonts.legend ? '700' : '500');

/** The system's own fonts take over for other scripts and for emoji. */
const fontOf = (family: string, size: number): string =>
  `${weightOf(family)} ${size}px "${family}", sans-serif`;

const graphemes = (text: string) => Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);

/** Breaks at spaces, and inside a word only when that is wider than a line. */
function wrap(text: string, fits: (line: string) => boolean): string[] {
  const pieces = text.split(/(?<=\s)/).flatMap((word) => (fits(word.trimEnd()) ? [word] : graphemes(word)));
  const lines = [''];
  for (const piece of pieces) {
    if (fits((lines[lines.length - 1] + piece).trimEnd())) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

export function fitText(ruler: Ruler, text: string, room: Room): TextBlock {
  const within = (width: number) => (line: string) => ruler.measureText(line).width <= width;
  const size =
    room.sizes.find((each) => {
      ruler.font = fontOf(room.family, each);
      return wrap(text, within(room.width)).length <= room.lines;
    }) ?? room.sizes[room.sizes.length - 1];
  let lines = wrap(text, within(room.width));
  if (lines.length > room.lines) {
    const last = graphemes(lines[room.lines - 1]);
    while (last.length > 0 && !within(room.width)(`${last.join('')}…`)) last.pop();
    lines = [...lines.slice(0, room.lines - 1), `${last.join('').trimEnd()}…`];
  } else if (lines.length > 1 && text.split(/\s/).every(within(room.width))) {
    // Evens the lines out, so that no word is left alone on the last.
    const narrowest = Math.max(...text.split(/\s/).map((word) => ruler.measureText(word).width));
    for (let width = room.width; width > narrowest; width -= size / 2) {
      const narrower = wrap(text, within(width));
      if (narrower.length > lines.length) break;
      lines = narrower;
    }
  }
  const direction = FIRST_LETTER_IS_RTL.test(text) ? 'rtl' : 'ltr';
  return { lines, font: fontOf(room.family, size), lineHeight: Math.round(size * 1.14), direction };
}

export const heightOf = ({ lines, lineHeight }: TextBlock): number => lines.length * lineHeight;

/** `x` is the text's middle or left edge, as `align` says. `y` is its top. */
export function drawText(
  pen: Pen,
  { lines, font, lineHeight, direction }: TextBlock,
  { x, y, color, align = 'center' }: { x: number; y: number; color: string; align?: 'center' | 'left' },
): void {
  Object.assign(pen, { font, direction, fillStyle: color, textAlign: align, textBaseline: 'alphabetic' });
  lines.forEach((line, index) => pen.fillText(line, x, y + (index + 0.8) * lineHeight));
}
