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
  sort: {stroke: 'M9 4v16l-4.5-5.5M15 20V4l4.5 5.5'},
  sdCard: {
    stroke:
      'M9.5 3h8A1.5 1.5 0 0 1 19 4.5v15a1.5 1.5 0 0 1-1.5 1.5h-11A1.5 1.5 0 0 1 5 19.5v-12zM10 7.5V10M13 7v3M16 7v3',
  },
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
  brightness: {
    stroke:
      'M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4',
  },
  contrast: {
    stroke: 'M12 3.5a8.5 8.5 0 1 0 0 17 8.5 8.5 0 0 0 0-17z',
    fill: 'M12 3.5a8.5 8.5 0 0 1 0 17z',
  },
  highlights: {
    stroke:
      'M12 3.5a8.5 8.5 0 1 0 0 17 8.5 8.5 0 0 0 0-17zM12 3.5v17M12 8h7.4M12 12h8.5M12 16h7.4',
  },
  shadows: {
    stroke:
      'M12 3.5a8.5 8.5 0 1 0 0 17 8.5 8.5 0 0 0 0-17zM12 8H4.6M12 12H3.5M12 16H4.6',
    fill: 'M12 3.5a8.5 8.5 0 0 1 0 17z',
  },
  saturation: {
    stroke:
      'M12 3c3.6 4.2 6.3 7.6 6.3 11.4a6.3 6.3 0 0 1-12.6 0C5.7 10.6 8.4 7.2 12 3z',
  },
  warmth: {
    stroke: 'M9.5 13.5V5.5a2.5 2.5 0 0 1 5 0v8a4.3 4.3 0 1 1-5 0zM12 10v7',
  },
  sharpness: {stroke: 'M12 4l8.5 15.5h-17z', fill: 'M12 4l8.5 15.5H12z'},
  vignette: {
    stroke:
      'M5.5 3.5h13a2 2 0 0 1 2 2v13a2 2 0 0 1-2 2h-13a2 2 0 0 1-2-2v-13a2 2 0 0 1 2-2zM12 7.5a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9z',
  },
  rotateClockwise: {
    stroke:
      'M10 11.5h9a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-9A1.5 1.5 0 0 1 8.5 19v-6a1.5 1.5 0 0 1 1.5-1.5zM3.5 14v-3a5.5 5.5 0 0 1 5.5-5.5h4M10.5 2.5l3 3-3 3',
  },
  portrait: {
    stroke:
      'M7.5 3h9A1.5 1.5 0 0 1 18 4.5v15a1.5 1.5 0 0 1-1.5 1.5h-9A1.5 1.5 0 0 1 6 19.5v-15A1.5 1.5 0 0 1 7.5 3z',
  },
  landscape: {
    stroke:
      'M4.5 6h15A1.5 1.5 0 0 1 21 7.5v9a1.5 1.5 0 0 1-1.5 1.5h-15A1.5 1.5 0 0 1 3 16.5v-9A1.5 1.5 0 0 1 4.5 6z',
  },
} satisfies Record<string, Glyph>;
