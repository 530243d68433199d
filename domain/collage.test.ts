import {
  applyPhotoCrop,
  createCollageDesign,
  getCollageLayout,
  getCollageSize,
  MAX_COLLAGE_SIZE,
  MAX_COLLAGE_SPACING,
  swapPhotos,
} from './collage';
import {getCollageTemplates} from './collageTemplates';
import {toPixelRect} from './geometry';

const PHOTO_COUNTS = [2, 3, 4, 5, 6];
const LARGE_SIZE = {width: 4032, height: 3024};
const SMALL_SIZE = {width: 800, height: 600};

const createDesign = sizes =>
  createCollageDesign(
    sizes.map((sourceSize, index) => ({
      sourcePath: `/${index}.jpg`,
      sourceSize,
    })),
  );

const DESIGNS = PHOTO_COUNTS.flatMap(count =>
  getCollageTemplates(count).map(template => [
    count,
    template.id,
    {...createDesign(Array(count).fill(LARGE_SIZE)), template},
  ]),
);

/** Negative if the rectangles overlap. */
const getGap = (a, b) =>
  Math.max(
    a.x - b.x - b.width,
    b.x - a.x - a.width,
    a.y - b.y - b.height,
    b.y - a.y - a.height,
  );

it.each(PHOTO_COUNTS)(
  'offers at least three templates for %i photos',
  count => {
    const cellCounts = getCollageTemplates(count).map(
      template => template.cells.length,
    );

    expect(
      cellCounts.filter(cellCount => cellCount === count).length,
    ).toBeGreaterThanOrEqual(3);
  },
);

describe.each(DESIGNS)(
  '%i photos in the template %s',
  (_count, _id, design) => {
    const getLayout = spacing =>
      getCollageLayout({...design, spacing}, MAX_COLLAGE_SIZE);

    it('cover every pixel at spacing 0', () => {
      const area = getLayout(0).reduce(
        (sum, {rect}) => sum + rect.width * rect.height,
        0,
      );

      expect(area).toBe(MAX_COLLAGE_SIZE.width * MAX_COLLAGE_SIZE.height);
    });

    it('are as far from their nearest neighbour as from the edge', () => {
      const rects = getLayout(MAX_COLLAGE_SPACING).map(cell => cell.rect);
      const margin = rects[0].x;

      const gaps = rects.map(rect =>
        Math.min(
          ...rects
            .filter(other => other !== rect)
            .map(other => getGap(rect, other)),
        ),
      );

      expect(margin).toBeGreaterThan(0);
      expect(gaps).toEqual(rects.map(() => margin));
    });

    it('are not stretched', () => {
      getLayout(MAX_COLLAGE_SPACING).forEach(({crop, rect}) => {
        const {width, height} = toPixelRect(crop, LARGE_SIZE);
        expect(width / height).toBeCloseTo(rect.width / rect.height, 2);
      });
    });
  },
);

it('is 4096 px on the long side if one photo has enough pixels', () => {
  expect(getCollageSize(createDesign([SMALL_SIZE, LARGE_SIZE]))).toEqual({
    width: 3277,
    height: 4096,
  });
});

it('is smaller if 4096 px would upscale every photo', () => {
  const design = {
    ...createDesign([SMALL_SIZE, {width: 400, height: 300}]),
    spacing: 0,
  };

  expect(getCollageSize(design)).toEqual({width: 800, height: 1000});
});

it('keeps the centre of a crop when the template changes the ratio of its cell', () => {
  const design = applyPhotoCrop(
    createDesign([LARGE_SIZE, LARGE_SIZE]),
    '/0.jpg',
    {x: 0.5, y: 0.2, w: 0.4, h: 0.3},
  );
  const template = getCollageTemplates(2).find(({id}) => id === 'columns');

  const [{crop}] = getCollageLayout({...design, template}, MAX_COLLAGE_SIZE);

  expect(crop.x + crop.w / 2).toBeCloseTo(0.7);
  expect(crop.y + crop.h / 2).toBeCloseTo(0.35);
});

it.each([
  ['/0.jpg', '/2.jpg', ['/2.jpg', '/1.jpg', '/0.jpg']],
  ['/1.jpg', '/1.jpg', ['/0.jpg', '/1.jpg', '/2.jpg']],
])('swaps %s with %s', (firstPath, secondPath, expectedPaths) => {
  const {photos} = swapPhotos(
    createDesign(Array(3).fill(LARGE_SIZE)),
    firstPath,
    secondPath,
  );

  expect(photos.map(photo => photo.sourcePath)).toEqual(expectedPaths);
});
