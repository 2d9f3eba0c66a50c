import { BLOCK_FRAMES, copy, createStereo, type Stereo } from './block';
import { Filter, STRIDE_FRAMES } from './Filter';

/** Stands in for a filter that is off. It is never tuned, so it passes sound unchanged. */
const OPEN = new Filter('high');

/** The High filter and then the Low, in one pass over the block: reading and writing it costs more than a filter. */
export class Filters {
  readonly high = new Filter('high');
  readonly low = new Filter('low');
  private readonly between = createStereo();

  process(input: Stereo, output: Stereo): void {
    const high = this.high.advance() ? this.high : OPEN;
    const low = this.low.advance() ? this.low : OPEN;
    if (high.mix.from === high.mix.to && low.mix.from === low.mix.to) filterBlock(input, output, high, low);
    else this.fade(input, output, high, low);
  }

  /** While either is being switched, each runs alone and is blended with its own input. */
  private fade(input: Stereo, output: Stereo, high: Filter, low: Filter): void {
    const { between } = this;
    filterBlock(input, between, high, OPEN);
    high.mix.blend(input, between);
    filterBlock(between, output, OPEN, low);
    low.mix.blend(between, output);
  }
}

function filterBlock(input: Stereo, output: Stereo, high: Filter, low: Filter): void {
  if (high === low) return copy(input, output);
  for (let from = 0; from < BLOCK_FRAMES; from += STRIDE_FRAMES) {
    if (high !== OPEN) high.tune();
    if (low !== OPEN) low.tune();
    filterStride(input, output, from, high, low);
  }
}

function filterStride(input: Stereo, { left, right }: Stereo, from: number, high: Filter, low: Filter): void {
  const { left: inputLeft, right: inputRight } = input;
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

  for (let done = 0; done < STRIDE_FRAMES; done += 1) {
    const i = from + done;
    let error = inputLeft[i] - highLevelLeft - highFeedback * highSlopeLeft;
    highLevelLeft += highSlopeLeft;
    highSlopeLeft += highDrive * error;
    error = highScale * error - lowLevelLeft - lowFeedback * lowSlopeLeft;
    lowLevelLeft += lowSlopeLeft;
    left[i] = lowLevelLeft + lowScale * error;
    lowSlopeLeft += lowDrive * error;

    error = inputRight[i] - highLevelRight - highFeedback * highSlopeRight;
    highLevelRight += highSlopeRight;
    highSlopeRight += highDrive * error;
    error = highScale * error - lowLevelRight - lowFeedback * lowSlopeRight;
    lowLevelRight += lowSlopeRight;
    right[i] = lowLevelRight + lowScale * error;
    lowSlopeRight += lowDrive * error;
  }

  high.slopeLeft = highSlopeLeft;
  high.slopeRight = highSlopeRight;
  high.levelLeft = highLevelLeft;
  high.levelRight = highLevelRight;
  low.slopeLeft = lowSlopeLeft;
  low.slopeRight = lowSlopeRight;
  low.levelLeft = lowLevelLeft;
  low.levelRight = lowLevelRight;
}
