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
  flashOn: {stroke: 'M9.5 2.5H17L13.5 9H19L8 21.5l2.5-8.5H5z'},
  flashOff: {stroke: 'M9.5 2.5H17L13.5 9H19L8 21.5l2.5-8.5H5zM3 3.5l17.5 17.5'},
  flashAuto: {
    stroke:
      'M7 2.5h7.5L11 9h5.5l-11 12.5L8 13H2.5zM15.5 21.5l3-7.5 3 7.5M16.6 19.3h3.8',
  },
  thirdsGrid: {
    stroke:
      'M5 3.5h14A1.5 1.5 0 0 1 20.5 5v14a1.5 1.5 0 0 1-1.5 1.5H5A1.5 1.5 0 0 1 3.5 19V5A1.5 1.5 0 0 1 5 3.5zM9.2 3.5v17M14.8 3.5v17M3.5 9.2h17M3.5 14.8h17',
  },
  colorCircles: {
    stroke:
      'M6.5 7.8a5.5 5.5 0 1 0 11 0 5.5 5.5 0 1 0-11 0M2 15.3a5.5 5.5 0 1 0 11 0 5.5 5.5 0 1 0-11 0M11 15.3a5.5 5.5 0 1 0 11 0 5.5 5.5 0 1 0-11 0',
  },
  exposureSun: {
    stroke:
      'M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4',
    fill: 'M7.5 12a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0',
  },
} satisfies Record<string, Glyph>;
