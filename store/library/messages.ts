import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('library', {
  storageAlmostFull: 'Storage almost full',
  cardRemoved: 'SD card removed. Saving to internal storage.',
  cardInserted: 'SD card inserted. Saving to the card.',
  cardWriteFailed: 'SD card unavailable. Saved to internal storage.',
  deviceGalleryFailed: 'Saved, but not copied to the device gallery',
  editFailed: 'Couldn’t save your edit. Try again.',
  collageFailed: 'Couldn’t save your collage. Try again.',
  favoriteFailed:
    'Couldn’t update Favorites for {count, plural, one {# item} other {# items}}',
  deleteFailed: 'Couldn’t delete {count, plural, one {# item} other {# items}}',
  duplicateFailed:
    'Couldn’t duplicate {count, plural, one {# item} other {# items}}',
  shareFailed: 'Couldn’t share. Try again.',
  shareNeedsCard:
    'Insert the SD card to share {count, plural, one {# item} other {# items}}',
  sourceRemovalFailed:
    'Couldn’t remove {count, plural, one {# original} other {# originals}}',
});
