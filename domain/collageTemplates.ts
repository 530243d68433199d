import type {CropRect} from './geometry';

type CollageTemplateId =
  | 'grid'
  | 'rows'
  | 'columns'
  | 'largeLeft'
  | 'largeTop'
  | 'mosaic'
  | 'largeCorner';

export interface CollageTemplate {
  id: CollageTemplateId;
  /** Fractions of the collage. They cover it without overlapping. */
  cells: CropRect[];
}

/** Stacks rows of `cellCounts[i]` equal cells. `weights` are the relative heights of the rows. */
const createRows = (
  cellCounts: number[],
  weights = cellCounts.map(() => 1),
): CropRect[] => {
  const sumWeights = (rowCount: number) =>
    weights.slice(0, rowCount).reduce((sum, weight) => sum + weight, 0);
  const totalWeight = sumWeights(weights.length);
  return cellCounts.flatMap((cellCount, rowIndex) =>
    Array.from({length: cellCount}, (_, cellIndex) => ({
      x: cellIndex / cellCount,
      y: sumWeights(rowIndex) / totalWeight,
      w: 1 / cellCount,
      h: (sumWeights(rowIndex + 1) - sumWeights(rowIndex)) / totalWeight,
    })),
  );
};

const createColumns = (cellCounts: number[], weights?: number[]): CropRect[] =>
  createRows(cellCounts, weights).map(({x, y, w, h}) => ({
    x: y,
    y: x,
    w: h,
    h: w,
  }));

const LARGE_CORNER_CELLS: CropRect[] = [
  {x: 0, y: 0, w: 2 / 3, h: 2 / 3},
  ...createRows([3, 3, 3]).filter(({x, y}) => x > 0.5 || y > 0.5),
];

type TemplateList = [defaultTemplate: CollageTemplate, ...CollageTemplate[]];

const TEMPLATES_BY_PHOTO_COUNT: Record<number, TemplateList> = {
  2: [
    {id: 'rows', cells: createRows([1, 1])},
    {id: 'columns', cells: createColumns([1, 1])},
    {id: 'largeTop', cells: createRows([1, 1], [2, 1])},
    {id: 'largeLeft', cells: createColumns([1, 1], [2, 1])},
  ],
  3: [
    {id: 'largeLeft', cells: createColumns([1, 2], [9, 7])},
    {id: 'largeTop', cells: createRows([1, 2], [9, 7])},
    {id: 'columns', cells: createColumns([1, 1, 1])},
    {id: 'rows', cells: createRows([1, 1, 1])},
  ],
  4: [
    {id: 'grid', cells: createRows([2, 2])},
    {id: 'largeTop', cells: createRows([1, 3], [2, 1])},
    {id: 'largeLeft', cells: createColumns([1, 3], [5, 3])},
    {id: 'mosaic', cells: createRows([1, 2, 1])},
  ],
  5: [
    {id: 'mosaic', cells: createColumns([2, 3], [9, 7])},
    {id: 'grid', cells: createRows([2, 3], [3, 2])},
    {id: 'largeTop', cells: createRows([1, 2, 2], [3, 2, 2])},
    {id: 'largeLeft', cells: createColumns([1, 4], [2, 1])},
  ],
  6: [
    {id: 'largeCorner', cells: LARGE_CORNER_CELLS},
    {id: 'grid', cells: createRows([2, 2, 2])},
    {id: 'largeTop', cells: createRows([1, 2, 3], [4, 3, 3])},
    {id: 'mosaic', cells: createColumns([2, 4], [5, 3])},
  ],
};

export const getCollageTemplates = (photoCount: number): TemplateList => {
  const templates = TEMPLATES_BY_PHOTO_COUNT[photoCount];
  if (!templates) {
    throw new RangeError(`No collage template has photoCount ${photoCount}`);
  }
  return templates;
};
