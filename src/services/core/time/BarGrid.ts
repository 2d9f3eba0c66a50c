import { BPM } from '@/config/limits';
import { barsToFrames, BEATS_PER_BAR } from './musicalTime';

/** Where the bars fall on the engine's clock. It keeps fractions of a frame, so no length of play can drift. */
export class BarGrid {
  bpm: number = BPM.default;
  private barFrames = barsToFrames(1, this.bpm);
  /** The frame on which bar 0 falls. */
  private origin = 0;

  frameOf(bar: number): number {
    return this.origin + barsToFrames(bar, this.bpm);
  }

  barAt(frame: number): number {
    return (frame - this.origin) / this.barFrames;
  }

  /** Lays the grid at this tempo with `bar` on `frame`. */
  pin(bar: number, frame: number, bpm: number): void {
    this.bpm = bpm;
    this.barFrames = barsToFrames(1, bpm);
    this.origin = frame - barsToFrames(bar, bpm);
  }

  /** Like `pin`, but every later bar rounds to a frame just as it does in a play from bar 0. */
  cue(bar: number, frame: number, bpm: number): void {
    this.bpm = bpm;
    this.barFrames = barsToFrames(1, bpm);
    this.origin = frame - Math.round(barsToFrames(bar, bpm));
  }

  follow(leader: BarGrid): void {
    this.pin(0, leader.origin, leader.bpm);
  }

  /** With a line every `beats`, the whole frame of the last line before `frame`, or of one `ahead` of it. */
  lineBefore(frame: number, beats: number, ahead = 0): number {
    const bars = beats / BEATS_PER_BAR;
    const line = Math.floor(this.barAt(frame - 0.5) / bars) + ahead;
    return Math.round(this.frameOf(line * bars));
  }
}
