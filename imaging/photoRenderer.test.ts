import sharp from 'sharp';
import {
  BLUE,
  createPixels,
  createTestJpeg,
  getColorAt,
  getMaxError,
  getMeanError,
  getPositionColor,
  getQuadrantColor,
  readPixels,
  readSharpPixels,
  toSharp,
} from '../test/support/images';
import {
  createPhotoRequest,
  createRenderer,
  renderJpeg,
  takePixels,
} from '../test/support/rendering';
import {spyOnDecoder} from '../test/support/skiaObjects';

const createDisplayP3Jpeg = () =>
  toSharp(createPixels(400, 300, getPositionColor))
    .withIccProfile('p3')
    .jpeg({quality: 95})
    .toBuffer();

afterEach(() => jest.restoreAllMocks());

describe('renderPhoto', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'failure case 1: saves EXIF orientation %i upright at 50 mm',
    async orientation => {
      const source = await createTestJpeg({orientation});

      const photo = await renderJpeg(source, {focalMm: 50});

      const expected = createPixels(192, 144, getQuadrantColor);
      const pixels = await readPixels(photo.jpegBase64);
      expect(photo).toMatchObject({width: 192, height: 144});
      expect(getMeanError(pixels, expected)).toBeLessThan(2);
    },
  );

  it.each([2, 3, 4, 5, 6, 7, 8])(
    'applies a rotation and an off-centre crop after EXIF orientation %i',
    async orientation => {
      const getColor = getPositionColor;
      const source = await createTestJpeg({orientation, getColor});
      const edits = {rotation: 90, crop: {x: 0.1, y: 0.5, w: 0.6, h: 0.25}};

      const photo = await renderJpeg(source, {edits});

      const expected = await readSharpPixels(
        sharp(source)
          .autoOrient()
          .rotate(90)
          .extract({left: 30, top: 200, width: 180, height: 100}),
      );
      const pixels = await readPixels(photo.jpegBase64);
      expect(getMeanError(pixels, expected)).toBeLessThan(2);
    },
  );

  it('failure case 19: crops 4032×3024 to exactly 2016×1512 and leaves the source unchanged', async () => {
    const source = await toSharp(createPixels(4, 3, getQuadrantColor))
      .resize(4032, 3024)
      .withMetadata()
      .jpeg()
      .toBuffer();
    const originalBytes = Buffer.from(source);
    const crop = {x: 0.25, y: 0.25, w: 0.5, h: 0.5};

    const photo = await renderJpeg(source, {edits: {crop}});

    const {width, height} = await readPixels(photo.jpegBase64);
    expect([width, height]).toEqual([2016, 1512]);
    expect(source.equals(originalBytes)).toBe(true);
  });

  it('makes a thumbnail of the saved picture, 576 px on the long side', async () => {
    const source = await createTestJpeg({width: 1200, height: 900});

    const photo = await renderJpeg(source, {edits: {rotation: 90}});

    const thumbnail = await readPixels(photo.thumbnailBase64);
    expect(thumbnail).toMatchObject({width: 432, height: 576});
    expect(getMaxError(getColorAt(thumbnail, 0.2, 0.2), BLUE)).toBeLessThan(5);
  });

  it('decodes once for the photo and its thumbnail', async () => {
    const decoder = spyOnDecoder();

    await renderJpeg(await createTestJpeg());

    expect(decoder).toHaveBeenCalledTimes(1);
  });

  it('averages fine detail in the thumbnail, without aliasing', async () => {
    const getColor = x => Array(3).fill(255 * (Math.floor(x * 2500) % 2));
    const source = await createTestJpeg({width: 2500, height: 40, getColor});

    const photo = await renderJpeg(source);

    const thumbnail = await readPixels(photo.thumbnailBase64);
    const gray = createPixels(576, 9, () => [128, 128, 128]);
    expect(getMeanError(thumbnail, gray)).toBeLessThan(3);
  });

  it('encodes at quality 95', async () => {
    const photo = await renderJpeg(await createTestJpeg());

    // At quality 95, libjpeg's luminance quantisation table starts with these values.
    const table = Buffer.from([0xff, 0xdb, 0, 67, 0, 2, 1, 1, 1, 1, 1, 2, 1]);
    expect(Buffer.from(photo.jpegBase64, 'base64').includes(table)).toBe(true);
  });
});

describe('a Display P3 source', () => {
  it('failure case 4: is within 1/255 of a color-managed conversion before encoding', async () => {
    const source = await createDisplayP3Jpeg();

    const {image} = await createRenderer({source}).loadPreviewImage(
      'source',
      400,
    );

    const expected = await readPixels(source);
    expect(getMeanError(takePixels(image), expected)).toBeLessThan(1);
  });

  it('failure case 4: reaches the decoder without its profile', async () => {
    const decoder = spyOnDecoder();

    await renderJpeg(await createDisplayP3Jpeg());

    expect(decoder.receivedBytes[0].includes('ICC_PROFILE')).toBe(false);
  });

  it('is converted equally when a shader stage follows', async () => {
    const source = await createDisplayP3Jpeg();

    const filtered = await renderJpeg(source);
    const shaded = await renderJpeg(source, {edits: {vignette: 1}});

    const error = getMeanError(
      await readPixels(shaded.jpegBase64),
      await readPixels(filtered.jpegBase64),
    );
    expect(error).toBeLessThan(1);
  });
});

describe('a source that cannot be rendered', () => {
  it('failure case 5: is refused before decoding when it is wider than 8192 px', async () => {
    const source = await createTestJpeg({width: 8193, height: 8});
    const decoder = spyOnDecoder();

    await expect(renderJpeg(source)).rejects.toThrow(
      'Image size 8193×8 exceeds MAX_IMAGE_SIDE_PX 8192',
    );
    expect(decoder).not.toHaveBeenCalled();
  });

  it('does not include one of exactly 8192 px', async () => {
    const source = await createTestJpeg({width: 8192, height: 8});

    expect(await renderJpeg(source)).toMatchObject({width: 8192});
  });

  it('is refused when it is not a JPEG', async () => {
    const png = await sharp(await createTestJpeg())
      .png()
      .toBuffer();

    await expect(renderJpeg(png)).rejects.toThrow('is not a JPEG');
  });

  it('is refused when it is truncated, not saved half black', async () => {
    const source = await createTestJpeg();

    await expect(renderJpeg(source.slice(0, -500))).rejects.toThrow(
      'is truncated',
    );
  });

  it('is refused when Skia skips the draw, not saved black', async () => {
    jest
      .spyOn(CanvasKit.Canvas.prototype, 'drawImage')
      .mockImplementation(() => {});

    await expect(renderJpeg(await createTestJpeg())).rejects.toThrow(
      'Skia drew no pixel',
    );
  });

  it('does not affect the request behind it', async () => {
    const source = await createTestJpeg();
    const renderer = createRenderer({source, empty: new Uint8Array()});

    const results = await Promise.allSettled([
      renderer.renderThumbnail('empty'),
      renderer.renderPhoto(createPhotoRequest()),
    ]);

    expect(results.map(({status}) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });
});

it('loadPreviewImage downscales upright and reports the size of the file', async () => {
  const source = await createTestJpeg({orientation: 6});

  const preview = await createRenderer({source}).loadPreviewImage(
    'source',
    100,
  );

  const expected = createPixels(100, 75, getQuadrantColor);
  expect(preview.sourceSize).toEqual({width: 400, height: 300});
  expect(getMeanError(takePixels(preview.image), expected)).toBeLessThan(3);
});

it('renderThumbnail makes an upright JPEG without upscaling', async () => {
  const source = await createTestJpeg({orientation: 8});

  const base64 = await createRenderer({source}).renderThumbnail('source');

  const expected = createPixels(400, 300, getQuadrantColor);
  expect(getMeanError(await readPixels(base64), expected)).toBeLessThan(3);
});
