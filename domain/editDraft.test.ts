import fc from 'fast-check';
import {NEUTRAL_COLOR} from './color';
import {CROP_RATIO_IDS, dragCrop} from './crop';
import {
  applyCropRatio,
  applyEdits,
  applyLensChoice,
  createEditDraft,
  getCropBounds,
  getOriginalParams,
  hasEditChanges,
  isFocalLengthAvailable,
  resetCrop,
  rotateDraft,
} from './editDraft';
import {NEUTRAL_EDITS} from './edits';
import {FOCAL_LOOKS} from './focal';
import {getOutputSize} from './renderParams';

const PARAMS = {
  focalMm: 24,
  lensFocalMm: 24,
  color: NEUTRAL_COLOR,
  edits: NEUTRAL_EDITS,
  hasWatermark: false,
};
const SOURCE_SIZE = {width: 4032, height: 3024};
const DRAFT = createEditDraft(PARAMS, SOURCE_SIZE);

const getSize = draft => getOutputSize(draft.sourceSize, draft.params);

describe('any sequence of drags, ratios, rotations and focal lengths', () => {
  const LONG_TO_SHORT = {square: 1, standard: 4 / 3, wide: 16 / 9};
  const edge = fc.constantFrom(-1, 0, 1);
  const distance = fc.double({min: -1.5, max: 1.5, noNaN: true});
  const sidePx = fc.integer({min: 480, max: 8192});
  const operation = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        handle: fc.record({x: edge, y: edge}),
        offset: fc.record({x: distance, y: distance}),
      }),
    },
    fc.record({
      cropRatio: fc.option(
        fc.record({
          id: fc.constantFrom(...CROP_RATIO_IDS),
          isPortrait: fc.boolean(),
        }),
      ),
    }),
    fc.record({focalMm: fc.constantFrom(...FOCAL_LOOKS.map(look => look.mm))}),
    fc.constant({isRotation: true}),
  );

  const applyOperation = (
    draft,
    {handle, offset, focalMm, isRotation, cropRatio},
  ) => {
    if (handle) {
      const crop = dragCrop(
        draft.params.edits.crop,
        handle,
        offset,
        getCropBounds(draft),
      );
      return applyEdits(draft, {crop});
    }
    if (focalMm) {
      return applyLensChoice(draft, {kind: 'focal', focalMm});
    }
    return isRotation ? rotateDraft(draft) : applyCropRatio(draft, cropRatio);
  };

  const checkEveryDraft = checkDraft =>
    fc.assert(
      fc.property(
        fc.record({width: sidePx, height: sidePx}),
        fc.array(operation, {maxLength: 30, size: 'max'}),
        (sourceSize, operations) => {
          let draft = createEditDraft(PARAMS, sourceSize);
          for (const nextOperation of operations) {
            draft = applyOperation(draft, nextOperation);
            checkDraft(draft);
          }
        },
      ),
      {seed: 20270110, numRuns: 500},
    );

  it('keeps the crop inside the image', () => {
    checkEveryDraft(({params}) => {
      const {x, y, w, h} = params.edits.crop;
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(w, h)).toBeGreaterThan(0);
      expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1 + 1e-12);
    });
  });

  it('keeps the output within a pixel of its ratio', () => {
    checkEveryDraft(draft => {
      if (draft.cropRatio) {
        const {width, height} = getSize(draft);
        const [longSide, shortSide] = draft.cropRatio.isPortrait
          ? [height, width]
          : [width, height];
        expect(
          Math.abs(longSide / LONG_TO_SHORT[draft.cropRatio.id] - shortSide),
        ).toBeLessThan(1);
      }
    });
  });
});

it('turns a landscape 16:9 crop into a portrait one', () => {
  const draft = rotateDraft(
    applyCropRatio(DRAFT, {id: 'wide', isPortrait: false}),
  );

  expect(getSize(draft)).toEqual({width: 2268, height: 4032});
});

it('resets the crop and the rotation, and keeps the adjustments', () => {
  const draft = rotateDraft(
    applyCropRatio(applyEdits(DRAFT, {warmth: 20}), {
      id: 'square',
      isPortrait: false,
    }),
  );

  expect(resetCrop(draft)).toEqual(applyEdits(DRAFT, {warmth: 20}));
});

it('has no changes after four rotations', () => {
  const initial = applyEdits(DRAFT, {crop: {x: 0.1, y: 0.2, w: 0.3, h: 0.7}});

  const rotated = [1, 2, 3, 4].reduce(rotateDraft, initial);

  expect(hasEditChanges(initial.params, rotated.params)).toBe(false);
});

it('compares with the unadjusted photo in the current crop', () => {
  const crop = {x: 0, y: 0, w: 0.5, h: 0.5};
  const {params} = applyEdits(DRAFT, {brightness: 40, crop});

  expect(getOriginalParams(PARAMS, params).edits).toEqual({
    ...NEUTRAL_EDITS,
    crop,
  });
});

it('keeps 50 mm available for a photo taken at 50 mm with a 52 mm lens', () => {
  const params = {...PARAMS, focalMm: 50, lensFocalMm: 52};

  const availableLengths = FOCAL_LOOKS.map(look => look.mm).filter(mm =>
    isFocalLengthAvailable(mm, params),
  );

  expect(availableLengths).toEqual([50, 85, 135]);
});
