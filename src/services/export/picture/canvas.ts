import type { AssetSource, Port } from '../job';

export type Pen = OffscreenCanvasRenderingContext2D;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const readImage = async (source: AssetSource, port: Port): Promise<ImageBitmap> =>
  createImageBitmap(new Blob([await port.readAsset(source)]));

/** Something drawn once, to be copied into every frame. That is quicker without `alpha`. */
export function sprite(
  width: number,
  height: number,
  draw: (pen: Pen) => void,
  { alpha = true } = {},
): OffscreenCanvas {
  const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
  const pen = canvas.getContext('2d', { alpha })!;
  pen.imageSmoothingQuality = 'high';
  draw(pen);
  return canvas;
}

export function roundedPath(pen: Pen, { x, y, width, height }: Box, radius: number): void {
  pen.beginPath();
  pen.roundRect(x, y, width, height, radius);
}

export function fillRounded(pen: Pen, box: Box, radius: number, color: string): void {
  roundedPath(pen, box, radius);
  pen.fillStyle = color;
  pen.fill();
}

export const square = (size: number, x = 0, y = 0): Box => ({ x, y, width: size, height: size });

export function drawRounded(pen: Pen, image: CanvasImageSource, box: Box, radius: number): void {
  pen.save();
  roundedPath(pen, box, radius);
  pen.clip();
  pen.drawImage(image, box.x, box.y, box.width, box.height);
  pen.restore();
}

/** The image with only so many dots across, smoothed. Safari's canvas has no blur. */
export function blurred(image: CanvasImageSource, dots: number, size: number): OffscreenCanvas {
  const scaled = (source: CanvasImageSource, side: number) =>
    sprite(side, side, (pen) => pen.drawImage(source, 0, 0, side, side));
  // In steps both ways: one leap down would skip dots, and one leap up would leave creases.
  let result = scaled(image, dots * 16);
  for (let side = dots * 8; side >= dots; side /= 2) result = scaled(result, side);
  for (let side = dots * 1.5; side < size; side *= 1.5) result = scaled(result, Math.round(side));
  return scaled(result, size);
}

/** Draws at this opacity, within whatever opacity is in force. */
export function faded(pen: Pen, alpha: number, draw: () => void): void {
  if (alpha < 0.01) return;
  pen.save();
  pen.globalAlpha *= Math.min(1, alpha);
  draw();
  pen.restore();
}

/** Rises at once and falls back by this share a frame, as a meter's lamp does. */
export const held = (before: number, now: number, keep: number): number => Math.max(now, before * keep);

export const easeOut = (share: number): number => 1 - (1 - Math.min(1, Math.max(0, share))) ** 3;
