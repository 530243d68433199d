import {createItems} from '../test/support/mediaItems';
import {getCollageError, getSlideshowError} from './batchActions';

describe('getCollageError', () => {
  it.each([
    [1, 'collagePhotoCount'],
    [2, null],
    [6, null],
    [7, 'collagePhotoCount'],
  ])('for %i photos is %s', (photoCount, expected) => {
    const items = createItems(Array(photoCount).fill({}));

    expect(getCollageError(items, null)).toBe(expected);
  });

  it('refuses a photo on an absent card', () => {
    const items = createItems([{}, {storage: 'sd'}]);

    expect(getCollageError(items, null)).toBe('cardRemoved');
  });
});

describe('getSlideshowError', () => {
  it('accepts one available photo among other items', () => {
    const items = createItems([{type: 'video'}, {storage: 'sd'}, {}]);

    expect(getSlideshowError(items, null)).toBeNull();
  });

  it('asks for the card if it holds every photo', () => {
    const items = createItems([{type: 'video'}, {storage: 'sd'}]);

    expect(getSlideshowError(items, null)).toBe('cardRemoved');
  });
});
