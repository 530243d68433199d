import {createThumbnail} from 'react-native-create-thumbnail';
import {NEUTRAL_COLOR} from '../domain/color';
import {LUT_SIZE} from '../imaging/colorLut';
import {simulateAndroid} from '../test/support/platform';
import NativeSixprime from './specs/NativeSixprime';
import {createVideoExporter} from './videoExporter';

jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));
jest.mock('./specs/NativeSixprime', () => ({
  probeVideo: jest.fn(),
  exportVideo: jest.fn(),
  getExportProgress: jest.fn(),
}));

const PORTRAIT_VIDEO = {
  width: 1920,
  height: 1080,
  rotationDegrees: 90,
  durationMs: 5000,
};
const MONO = {moodId: 'mono', moodIntensity: 100, grade: null};

const fileStorage = {writeBase64: jest.fn()};
const photoRenderer = {renderThumbnail: async path => `thumbnail of ${path}`};
const exporter = createVideoExporter(fileStorage, photoRenderer);

const exportVideo = (color = NEUTRAL_COLOR, onProgress = () => {}) =>
  exporter.exportVideo(
    {
      sourcePath: '/in.mp4',
      outputPath: '/out.mp4',
      outputSize: {width: 540, height: 480},
      color,
    },
    onProgress,
  );

const getExportedLut = () => {
  const [size, values] = NativeSixprime.exportVideo.mock.lastCall.slice(4);
  return {size, valueCount: values.length};
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  NativeSixprime.probeVideo.mockResolvedValue(PORTRAIT_VIDEO);
  NativeSixprime.exportVideo.mockResolvedValue();
  createThumbnail.mockResolvedValue({path: 'file:///cache/frame'});
});
afterEach(() => jest.restoreAllMocks());

describe('probeVideo', () => {
  it.each([
    [0, 1920],
    [90, 1080],
    [180, 1920],
    [270, 1080],
    [-90, 1080],
  ])(
    'reports a rotation of %d° with the upright width %d',
    async (rotationDegrees, expectedWidth) => {
      NativeSixprime.probeVideo.mockResolvedValue({
        ...PORTRAIT_VIDEO,
        rotationDegrees,
      });

      expect((await exporter.probeVideo('/a.mp4')).width).toBe(expectedWidth);
    },
  );

  it('rejects a video without a duration', async () => {
    NativeSixprime.probeVideo.mockResolvedValue({
      ...PORTRAIT_VIDEO,
      durationMs: 0,
    });

    await expect(exporter.probeVideo('/a.mp4')).rejects.toThrow('is empty');
  });
});

describe('exportVideo', () => {
  it('sends the crop as fractions of the upright video', async () => {
    await exportVideo();

    expect(NativeSixprime.exportVideo.mock.lastCall.slice(0, 4)).toEqual([
      '/in.mp4',
      '/out.mp4',
      0.5,
      0.25,
    ]);
  });

  it('sends no LUT for neutral color', async () => {
    await exportVideo();

    expect(getExportedLut()).toEqual({size: 0, valueCount: 0});
  });

  it('sends four components per LUT entry on iOS', async () => {
    await exportVideo(MONO);

    expect(getExportedLut()).toEqual({
      size: LUT_SIZE,
      valueCount: 4 * LUT_SIZE ** 3,
    });
  });

  it('sends one integer per LUT entry on Android', async () => {
    simulateAndroid();

    await exportVideo(MONO);

    expect(getExportedLut()).toEqual({
      size: LUT_SIZE,
      valueCount: LUT_SIZE ** 3,
    });
  });

  it('reports progress until the export ends', async () => {
    NativeSixprime.getExportProgress.mockResolvedValue(0.4);
    NativeSixprime.exportVideo.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 300)),
    );
    const onProgress = jest.fn();

    exportVideo(NEUTRAL_COLOR, onProgress);
    await jest.advanceTimersByTimeAsync(2000);

    expect(onProgress.mock.calls).toEqual([[0.4], [1]]);
  });

  it('stops polling when the export fails', async () => {
    NativeSixprime.exportVideo.mockRejectedValue(new Error('Encoder failed'));

    await expect(exportVideo()).rejects.toThrow('Encoder failed');

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('createThumbnail', () => {
  it('passes a bare path on iOS', async () => {
    await exporter.createThumbnail('/a.mp4');

    expect(createThumbnail.mock.lastCall[0].url).toBe('/a.mp4');
  });

  it('passes a file URI on Android', async () => {
    simulateAndroid();

    await exporter.createThumbnail('/a.mp4');

    expect(createThumbnail.mock.lastCall[0].url).toBe('file:///a.mp4');
  });

  it('resolves with the path of the downscaled frame', async () => {
    const path = await exporter.createThumbnail('/a.mp4');

    expect(fileStorage.writeBase64).toHaveBeenCalledWith(
      path,
      'thumbnail of /cache/frame',
    );
  });

  it('failure case 18: keeps an unplayable file from the library', async () => {
    NativeSixprime.probeVideo.mockRejectedValue(new Error('Not a video'));

    await expect(exporter.createThumbnail('/a.mp4')).rejects.toThrow();

    expect(createThumbnail).not.toHaveBeenCalled();
  });
});
