// The app's icon: an orange button of the groovebox, tilted, with a waveform for its legend.
import { colors } from './theme';

/** The drawing's own units. The button stays inside the circle that launchers may cut from the middle 80%. */
const CANVAS = 100;
const BUTTON = { size: 58, radius: 8, lip: 4.5, tiltDegrees: -9 };
const BAR = { width: 5.4, step: 8.8, heights: [13, 30, 21, 37, 17] };

/** The button then reaches the picture's edges, as a small one needs. */
export const FILLING_SCALE = 1.5;

const rect = (width: number, height: number, radius: number, fill: string, x = 0, y = 0) =>
  `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const face = (fill: string) =>
  rect(BUTTON.size, BUTTON.size - BUTTON.lip, BUTTON.radius, fill, 0, -BUTTON.lip / 2);
const body = (fill: string) => rect(BUTTON.size, BUTTON.size, BUTTON.radius, fill);
const bars = (fill: string) =>
  BAR.heights
    .map((height, bar) => rect(BAR.width, height, 1.2, fill, (bar - 2) * BAR.step, -BUTTON.lip / 2))
    .join('');

export const ICON_ART = {
  button: body(colors.accent) + body(colors.lip) + face(colors.accent) + bars(colors.ink),
  /** Android tints this one, so only its outline counts. */
  stencil: `<mask id="cut">${body('white')}${bars('black')}</mask><g mask="url(#cut)">${body('white')}</g>`,
};

export const iconSvg = (art: string, pixels: number, scale: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${CANVAS} ${CANVAS}">
    <g transform="translate(${CANVAS / 2} ${CANVAS / 2}) scale(${scale}) rotate(${BUTTON.tiltDegrees})">${art}</g></svg>`;
