import { BLOCK_FRAMES, copy, createStereo, type Stereo } from './block';
import { Filter, STRIDE_FRAMES } from './Filter';

/** Stands in for a filter that is off. It is never tuned, so it passes sound unchanged. */
const OPEN = new Filter('high');

/** The High filter and then the Low, in one pass over the block: reading and writing it costs more than a filter. */
export class Filters {
  readonly high = new Filter('high');
  readonly low = new Filter('low');
  private readonly dry = createStereo();

  process(block: Stereo): void {
    const high = this.high.advance() ? this.high : OPEN;
    const low = this.low.advance() ? this.low : OPEN;
    if (high.mix.from === high.mix.to && low.mix.from === low.mix.to) return filterBlock(block, high, low);
    this.fade(block, high, OPEN);
    this.fade(block, OPEN, low);
  }

  /** While either is being switched, each runs alone and is blended with its own input. */
  private fade(block: Stereo, high: Filter, low: Filter): void {
    copy(block, this.dry);
    filterBlock(block, high, low);
    (high === OPEN ? low : high).mix.blend(this.dry, block);
  }
}

function filterBlock(block: Stereo, high: Filter, low: Filter): void {
  if (high === low) return;
  for (let stride = 0; stride < BLOCK_FRAMES / STRIDE_FRAMES; stride++) {
    if (high !== OPEN) high.tune(stride);
    if (low !== OPEN) low.tune(stride);
    filterStride(block, stride * STRIDE_FRAMES, high, low);
  }
}

function filterStride({ left, right }: Stereo, from: number, high: Filter, low: Filter): void {
  const { feedback: highFeedback, scale: highScale, drive: highDrive } = high;
  const { feedback: lowFeedback, scale: lowScale, drive: lowDrive } = low;
  let {
    slopeLeft: highSlopeLeft,
    slopeRight: highSlopeRight,
    levelLeft: highLevelLeft,
    levelRight: highLevelRight,
  } = high;
  let {
    slopeLeft: lowSlopeLeft,
    slopeRight: lowSlopeRight,
    levelLeft: lowLevelLeft,
    levelRight: lowLevelRight,
  } = low;

  let i = from;
  const to = from + STRIDE_FRAMES;
  do {
    let error = left[i] - highFeedback * highSlopeLeft - highLevelLeft;
    highSlopeLeft += highDrive * error;
    highLevelLeft += highSlopeLeft;
    error = highScale * error - lowFeedback * lowSlopeLeft - lowLevelLeft;
    left[i] = lowLevelLeft + lowScale * error;
    lowSlopeLeft += lowDrive * error;
    lowLevelLeft += lowSlopeLeft;

    error = right[i] - highFeedback * highSlopeRight - highLevelRight;
    highSlopeRight += highDrive * error;
    highLevelRight += highSlopeRight;
    error = highScale * error - lowFeedback * lowSlopeRight - lowLevelRight;
    right[i] = lowLevelRight + lowScale * error;
    lowSlopeRight += lowDrive * error;
    lowLevelRight += lowSlopeRight;
  } while (++i < to);

  high.slopeLeft = highSlopeLeft;
  high.slopeRight = highSlopeRight;
  high.levelLeft = highLevelLeft;
  high.levelRight = highLevelRight;
  low.slopeLeft = lowSlopeLeft;
  low.slopeRight = lowSlopeRight;
  low.levelLeft = lowLevelLeft;
  low.levelRight = lowLevelRight;
}
