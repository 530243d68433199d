import sharp from 'sharp';
import {
  BLUE,
  createTestJpeg,
  getColorAt,
  getMaxError,
  getMeanError,
  GREEN,
  readExif,
  readPixels,
  readScene,
  readSharpPixels,
  RED,
  toSharp,
} from '../test/support/images';
import {
  createCollageRequest,
  createPhotoRequest,
  createRenderer,
  EVERY_STAGE,
  renderJpeg,
} from '../test/support/rendering';
import {
  isDecodedSource,
  spyOnDecoder,
  trackSkiaObjects,
} from '../test/support/skiaObjects';
import {createArgbLut} from './colorLut';

const COLLAGE_REQUEST = createCollageRequest(
  {width: 340, height: 140},
  {
    source: {x: 10, y: 10, width: 150, height: 120},
    rotated: {x: 180, y: 10, width: 150, height: 120},
  },
);

let renderer;

beforeAll(async () => {
  renderer = createRenderer({
    source: await createTestJpeg({width: 100, height: 80}),
    rotated: await createTestJpeg({width: 200, height: 160, orientation: 6}),
  });
});

afterEach(() => jest.restoreAllMocks());

describe('a collage', () => {
  const renderPixels = async overrides => {
    const photo = await renderer.renderCollage({
      ...COLLAGE_REQUEST,
      ...overrides,
    });
    return readPixels(photo.jpegBase64);
  };

  it.each([
    ['the first photo', 0.1, 0.2, RED],
    ['the second photo, upright', 0.6, 0.8, BLUE],
    ['the background between them', 0.5, 0.5, [255, 255, 255]],
  ])('shows %s', async (_, x, y, expectedColor) => {
    const color = getColorAt(await renderPixels(), x, y);

    expect(getMaxError(color, expectedColor)).toBeLessThan(6);
  });

  it('fills a cell with its crop', async () => {
    const crop = {x: 0.5, y: 0, w: 0.5, h: 0.5};

    const pixels = await renderPixels({
      cells: [{...COLLAGE_REQUEST.cells[1], crop}],
    });

    expect(getMaxError(getColorAt(pixels, 0.6, 0.8), GREEN)).toBeLessThan(6);
  });

  it('has the watermark when it is requested', async () => {
    const marked = await renderPixels({hasWatermark: true});

    const unmarked = await renderPixels();
    expect(getMaxError(marked.data, unmarked.data)).toBeGreaterThan(30);
  });

  it('has a capture time and no focal length', async () => {
    const photo = await renderer.renderCollage(COLLAGE_REQUEST);

    const exif = await readExif(photo.jpegBase64);
    expect(exif.DateTimeOriginal).toBe('2027:01:10 13:30:45');
    expect(exif).not.toHaveProperty('FocalLengthIn35mmFormat');
  });

  it('gains no focal length from an edit', async () => {
    const collage = await renderer.renderCollage(COLLAGE_REQUEST);

    const edit = await renderJpeg(Buffer.from(collage.jpegBase64, 'base64'));

    const exif = await readExif(edit.jpegBase64);
    expect(exif).not.toHaveProperty('FocalLengthIn35mmFormat');
  });

  it('decodes one source at a time', async () => {
    const tracker = trackSkiaObjects();

    await renderer.renderCollage(COLLAGE_REQUEST);

    expect(tracker.getPeakCount(isDecodedSource)).toBe(1);
  });
});

describe('a focal crop', () => {
  it('decodes few rows below itself', async () => {
    const source = await createTestJpeg({width: 40, height: 1000});
    const decoder = spyOnDecoder();

    await renderJpeg(source, {focalMm: 135});

    // The 135 mm guide ends at row 589.
    const {height} = await sharp(decoder.receivedBytes[0]).metadata();
    expect(height).toBeLessThan(650);
  });

  it.each(['baseline', 'progressive'])(
    'of a %s JPEG equals a crop of the whole image',
    async mode => {
      const source = await toSharp(await readScene('sunset', 400, 300))
        .jpeg({progressive: mode === 'progressive'})
        .toBuffer();

      const photo = await renderJpeg(source, {focalMm: 50});

      const expected = await readSharpPixels(
        sharp(source).extract({left: 104, top: 78, width: 192, height: 144}),
      );
      const pixels = await readPixels(photo.jpegBase64);
      expect(getMeanError(pixels, expected)).toBeLessThan(2);
    },
  );
});

describe('no Skia object is leaked', () => {
  it.each([
    ['a photo', () => renderer.renderPhoto(createPhotoRequest(EVERY_STAGE))],
    [
      'a matrix mood',
      () =>
        renderer.renderPhoto(createPhotoRequest({color: {moodIntensity: 70}})),
    ],
    ['a collage', () => renderer.renderCollage(COLLAGE_REQUEST)],
    ['a thumbnail', () => renderer.renderThumbnail('source')],
    ['a LUT', () => createArgbLut(EVERY_STAGE.color)],
  ])('by %s', async (_, render) => {
    const tracker = trackSkiaObjects();

    await render();

    expect(tracker.getLeakedMethods()).toEqual([]);
  });

  it('by a preview, other than the image that its caller owns', async () => {
    const tracker = trackSkiaObjects();

    await renderer.loadPreviewImage('source', 50);

    expect(tracker.getLeakedMethods()).toEqual(['makeImageSnapshot']);
  });

  it('by a draw that throws', async () => {
    const tracker = trackSkiaObjects();
    jest
      .spyOn(CanvasKit.Canvas.prototype, 'drawRect')
      .mockImplementation(() => {
        throw new Error('Out of memory');
      });

    const result = renderer.renderPhoto(createPhotoRequest(EVERY_STAGE));

    await expect(result).rejects.toThrow('Out of memory');
    expect(tracker.getLeakedMethods()).toEqual([]);
  });
});
