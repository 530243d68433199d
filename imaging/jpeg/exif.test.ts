import fc from 'fast-check';
import {
  createPixels,
  createTestJpeg,
  getQuadrantColor,
  readExif,
  readPixels,
  toSharp,
} from '../../test/support/images';
import {
  createPhotoRequest,
  createRenderer,
  renderJpeg,
} from '../../test/support/rendering';
import {openJpeg} from './openJpeg';

const CAMERA_EXIF = {
  IFD0: {Make: 'Acme', Model: 'Phone 9'},
  IFD2: {
    BodySerialNumber: 'SERIAL-1234',
    DateTimeOriginal: '2026:06:01 08:15:00',
    OffsetTimeOriginal: '-07:00',
    ExposureBiasValue: '-2/3',
    ExposureTime: '1/120',
    FNumber: '9/5',
    FocalLengthIn35mmFilm: '24',
    ISOSpeedRatings: '400',
  },
  IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100'},
};

const createCameraJpeg = () =>
  createTestJpeg({width: 40, height: 32, orientation: 6, exif: CAMERA_EXIF});

const renderExif = async (source, overrides) =>
  readExif((await renderJpeg(source, overrides)).jpegBase64);

describe('the EXIF of a saved photo', () => {
  it('keeps the make, the model and the exposure', async () => {
    expect(await renderExif(await createCameraJpeg())).toMatchObject({
      Make: 'Acme',
      Model: 'Phone 9',
      ExposureCompensation: -2 / 3,
      ExposureTime: 1 / 120,
      FNumber: 1.8,
    });
  });

  it('failure case 15: keeps the capture time and ISO 400 through a crop, with new dimensions', async () => {
    const saved = await renderJpeg(await createCameraJpeg());
    const edits = {crop: {x: 0, y: 0, w: 0.5, h: 0.25}};

    const exif = await renderExif(Buffer.from(saved.jpegBase64, 'base64'), {
      edits,
    });

    expect(exif).toMatchObject({
      DateTimeOriginal: '2026:06:01 08:15:00',
      OffsetTimeOriginal: '-07:00',
      ISO: 400,
      ExifImageWidth: 20,
      ExifImageHeight: 8,
    });
  });

  it('states an upright sRGB image at the chosen focal length', async () => {
    const exif = await renderExif(await createCameraJpeg(), {focalMm: 85});

    expect(exif).toMatchObject({
      Orientation: 1,
      ColorSpace: 1,
      FocalLengthIn35mmFormat: 85,
    });
  });

  it.each(['GPSLatitude', 'SerialNumber'])('drops %s', async name => {
    const source = await createCameraJpeg();

    expect(await readExif(source)).toHaveProperty(name);
    expect(await renderExif(source)).not.toHaveProperty(name);
  });

  it.each([
    [330, '2027:01:10 18:00:45', '+05:30'],
    [-570, '2027:01:10 03:00:45', '-09:30'],
  ])(
    'takes the time of the request, at offset %i, when the source has none',
    async (utcOffsetMinutes, DateTimeOriginal, OffsetTimeOriginal) => {
      const renderer = createRenderer({source: await createTestJpeg()});
      const epochMs = Date.parse('2027-01-10T12:30:45Z');

      const photo = await renderer.renderPhoto({
        ...createPhotoRequest(),
        captureTime: {epochMs, utcOffsetMinutes},
      });

      expect(await readExif(photo.jpegBase64)).toMatchObject({
        DateTimeOriginal,
        OffsetTimeOriginal,
      });
    },
  );

  it.each(['A', 'ABCDE', 'ABCDEFG', 'ABCDEFGHI'])(
    'leaves the JPEG decodable whatever its length (model %s)',
    async Model => {
      const source = await createTestJpeg({exif: {IFD0: {Model}}});

      const photo = await renderJpeg(source);

      expect(await readPixels(photo.jpegBase64)).toMatchObject({width: 400});
    },
  );
});

describe('the exposure of a rendered photo', () => {
  it('has the values of the camera', async () => {
    const {exposure} = await renderJpeg(await createCameraJpeg());

    expect(exposure).toEqual({
      exposureTimeSeconds: 1 / 120,
      fNumber: 1.8,
      iso: 400,
    });
  });

  it('is null when the source has no EXIF', async () => {
    const pixels = createPixels(8, 8, getQuadrantColor);

    const {exposure} = await renderJpeg(
      await toSharp(pixels).jpeg().toBuffer(),
    );

    expect(exposure).toBeNull();
  });
});

describe('damaged metadata', () => {
  const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    maxLength: 40,
    size: 'max',
  });

  const mutate = (bytes, changes) => {
    const copy = Buffer.from(bytes);
    changes.forEach(([index, value]) => {
      copy[index % copy.length] = value;
    });
    return copy;
  };

  /** Returns `jpeg` with the payload of the segment that starts with `identifier` transformed. */
  const replacePayload = (jpeg, identifier, transform) => {
    const bytes = Buffer.from(jpeg);
    const startOffset = bytes.indexOf(identifier);
    const endOffset = startOffset - 2 + bytes.readUInt16BE(startOffset - 2);
    const payload = transform(bytes.subarray(startOffset, endOffset));
    const header = Buffer.from(bytes.subarray(0, startOffset));
    header.writeUInt16BE(payload.length + 2, startOffset - 2);
    return Buffer.concat([header, payload, bytes.subarray(endOffset)]);
  };

  it.each(['Exif', 'ICC_PROFILE'])(
    'in a mutated or truncated %s segment still gives a readable photo',
    async identifier => {
      const jpeg = await createCameraJpeg();

      await fc.assert(
        fc.asyncProperty(mutations, fc.nat(1000), async (changes, length) => {
          const source = replacePayload(jpeg, identifier, payload =>
            mutate(payload, changes).subarray(0, length),
          );

          const photo = await renderJpeg(source);

          const {width, height} = await readPixels(photo.jpegBase64);
          expect(width * height).toBe(40 * 32);
          expect(await readExif(photo.jpegBase64)).toMatchObject({
            Orientation: 1,
          });
        }),
        {seed: 1, numRuns: 200},
      );
    },
  );

  it('anywhere in the file is read or refused with a clear error', async () => {
    const jpeg = await createCameraJpeg();
    const getOutcome = bytes => {
      try {
        openJpeg(bytes);
        return 'read';
      } catch (error) {
        return error.message;
      }
    };

    fc.assert(
      fc.property(mutations, fc.nat(4000), (changes, length) => {
        expect(getOutcome(mutate(jpeg, changes).subarray(0, length))).toMatch(
          /^read$|JPEG|^Image size/,
        );
      }),
      {seed: 1, numRuns: 2000},
    );
  });
});
