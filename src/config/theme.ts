// The look of the app and of the server's pages. LOOK.md says how to use it.

export const colors = {
  /** The body of the instrument. */
  ground: '#171614',
  panel: '#22211E',
  /** Recesses: the grid, readouts and slider slots. */
  well: '#0D0C0B',
  button: '#35332E',
  buttonPressed: '#47443D',
  /** The lower lip that makes a button look pressable. */
  lip: 'rgba(0, 0, 0, 0.45)',
  line: '#3B3933',
  outline: '#857E70',
  text: '#F3ECDD',
  muted: '#B5AD9C',
  accent: '#FF7D33',
  /** Text on the accent, on `record` and on a part's colour. */
  ink: '#17110A',
  readout: '#FFC46B',
  record: '#FF6459',
  success: '#6AD69C',
  scrim: 'rgba(6, 5, 4, 0.72)',
} as const;

export const partColors = {
  beat: '#F4CD4B',
  bass: '#62ABFF',
  lead: '#5FD6A4',
  vocal: '#FF92B9',
  fx: '#BBA1FF',
} as const;

export const fonts = {
  body: 'Barlow_500Medium',
  legend: 'BarlowSemiCondensed_700Bold',
  readout: 'ShareTechMono_400Regular',
} as const;

export const typeScale = {
  display: { fontFamily: fonts.legend, fontSize: 30, lineHeight: 34 },
  title: { fontFamily: fonts.legend, fontSize: 20, lineHeight: 24 },
  item: { fontFamily: fonts.legend, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  legend: {
    fontFamily: fonts.legend,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  readout: { fontFamily: fonts.readout, fontSize: 16, lineHeight: 20 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export const radius = { button: 6, panel: 10 } as const;

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 60;
/** From this width, pages use a second column. */
export const WIDE_WINDOW = 840;
export const READING_WIDTH = 720;
export const TWO_COLUMN_WIDTH = 1100;
/** From this height the deck can breathe without costing the grid a lane. */
export const TALL_WINDOW = 760;

/** A phone on its side, where rows stacked on each other would leave no height. */
export const isSideways = ({ width, height }: { width: number; height: number }): boolean =>
  height < 500 && width > height;

/** The Studio has room to spell things out. Sideways it has not, since the deck takes a share of the width. */
export const isRoomy = (window: { width: number; height: number }): boolean =>
  window.width >= WIDE_WINDOW && !isSideways(window);
