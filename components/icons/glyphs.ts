export interface Glyph {
  /** Path data in a 24×24 box, drawn as a stroke. */
  stroke?: string;
  /** Path data in a 24×24 box, drawn filled. */
  fill?: string;
}

/** The glyphs that the Ant Design font lacks. */
export const GLYPHS = {
  lockFilled: {
    stroke: 'M8 11V7.5a4 4 0 0 1 8 0V11',
    fill: 'M6.5 10h11a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2h-11a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2z',
  },
  playFilled: {
    fill: 'M7 4.8v14.4a1 1 0 0 0 1.5.86l12-7.2a1 1 0 0 0 0-1.72l-12-7.2A1 1 0 0 0 7 4.8z',
  },
  pauseFilled: {fill: 'M6 4h4v16H6zM14 4h4v16h-4z'},
  crop: {stroke: 'M6.5 2v15.5H22M2 6.5h15.5V22'},
} satisfies Record<string, Glyph>;
