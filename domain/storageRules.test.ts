import {getSourceImageUri} from './mediaFiles';
import {getMaxRecordingBytes, getSourceImagesToEvict} from './storageRules';

describe('getMaxRecordingBytes', () => {
  it('reserves the space that queued exports need', () => {
    const maxBytes = getMaxRecordingBytes({
      destination: 'internal',
      internalFreeBytes: 1000e6,
      destinationFreeBytes: 1000e6,
      queuedBytes: 300e6,
    });

    expect(maxBytes).toBe(300e6);
  });

  it.each([
    ['internal storage', 500e6, 60e9, 400e6],
    ['the card', 60e9, 700e6, 600e6],
    ['the FAT32 file size', 60e9, 60e9, 3.5e9],
  ])(
    'is limited by %s when saving to the card',
    (_limit, internalFreeBytes, destinationFreeBytes, expected) => {
      const maxBytes = getMaxRecordingBytes({
        destination: 'sd',
        internalFreeBytes,
        destinationFreeBytes,
        queuedBytes: 0,
      });

      expect(maxBytes).toBe(expected);
    },
  );
});

it('evicts every expired source image, even when fewer would free enough space', () => {
  const files = [1, 2].map(timeMs => ({
    uri: getSourceImageUri(`item-${timeMs}`, timeMs),
    sizeBytes: 5e6,
  }));

  expect(getSourceImagesToEvict(files, 249e6, 31 * 86_400_000)).toEqual(files);
});
