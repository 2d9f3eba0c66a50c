import type { MoveName } from './movePresets';

export const STEP_BARS = 4;

export type Role = 'kick' | 'tops' | 'bass' | 'lead' | 'hook';

export interface Form {
  /** The fastest tempo that it suits. */
  upToBpm: number;
  sections: [name: string, bars: number, plays?: number][];
  /**
   * A letter for each step, and a space between sections. A and B are the role's first and second loop, and a dot
   * is a rest. A small letter leaves out the step's last bar, which is what makes a drop land.
   */
  plans: Record<Role, string>;
  /** The bars into which a riser leads, and those on which an impact falls. */
  risesTo: number[];
  impacts: number[];
  moves: [name: MoveName, startBar: number, bars: number][];
}

/** From slow to fast. Each opens on its hook, and ends by thinning out into echoes or a fade. */
// prettier-ignore
export const FORMS: Form[] = [
  {
    upToBpm: 112,
    sections: [['Intro', 4], ['Verse', 4], ['Chorus', 8], ['Bridge', 8], ['Chorus 2', 8], ['Outro', 4]],
    plans: {
      kick: '. A AA .a AA .',
      tops: 'A . AA .B AA A',
      bass: '. A AA .. BB .',
      lead: 'A A AA BB AA A',
      hook: 'A . AA .B BB A',
    },
    risesTo: [8, 24], impacts: [24],
    moves: [['Open up', 0, 2], ['Echo out', 15, 1], ['Sweep up', 22, 2], ['Fade out', 32, 4]],
  },
  {
    upToBpm: 128,
    sections: [['Intro', 4], ['Build', 4], ['Drop', 16], ['Break', 8], ['Drop 2', 8], ['Outro', 4]],
    plans: {
      kick: '. a AAAA .. AA a',
      tops: 'A A AABB .A AA .',
      bass: '. a AAAA .. BB .',
      lead: 'A A AAAA BB BB B',
      hook: 'A . AA.. BB BB .',
    },
    risesTo: [8, 32], impacts: [8, 32],
    moves: [['Open up', 0, 2], ['Sweep up', 6, 2], ['Sweep up', 28, 3], ['Stutter', 31, 1], ['Echo out', 43, 1]],
  },
  {
    upToBpm: 150,
    sections: [['Intro', 8], ['Drop', 8], ['Break', 8], ['Drop 2', 16], ['Outro', 4]],
    plans: {
      kick: 'Aa AA .. AAAA A',
      tops: '.A AA .B AABB .',
      bass: '.a AA .. BBBB .',
      lead: 'AA AA BB BBAA A',
      hook: 'A. AA BB ..BB .',
    },
    risesTo: [24], impacts: [8, 24],
    moves: [['Stutter', 7, 1], ['Open up', 16, 4], ['Sweep up', 20, 4], ['Echo out', 43, 1]],
  },
  {
    upToBpm: Infinity,
    sections: [['Intro', 4], ['Build', 4], ['Drop', 8, 2], ['Break', 8], ['Drop 2', 8, 2], ['Outro', 8]],
    plans: {
      kick: '. a AA .. AA A.',
      tops: '. B AA .B AA ..',
      bass: '. . AA .. BB ..',
      lead: 'A A AA AA BB AA',
      hook: 'A A AA BB BB .A',
    },
    risesTo: [8, 24], impacts: [8, 24],
    moves: [['Sweep up', 4, 4], ['Sweep up', 20, 3], ['Stutter', 23, 1], ['Fade out', 36, 4]],
  },
];
