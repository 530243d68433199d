import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('gallery', {
  title: 'Gallery',
  sort: 'Sort',
  sortTitle: 'Sort by',
  select: 'Select',
  selectedCount: '{count, plural, =0 {Select items} other {# selected}}',
  selectAll: 'Select all',
  deselectAll: 'Deselect',
  endSelection: 'Cancel selection',
  slideshow: 'Slideshow',
  collages: 'Collages',
  openCamera: 'Open camera',
  showAll: 'Show all',
  loadFailedTitle: 'Couldn’t open your gallery',
  loadFailedBody: 'Nothing has been deleted. Try again in a moment.',
  loadFailedBanner: 'Couldn’t load your earlier captures',
});

export const filterMessages = createMessages('gallery.filter', {
  all: 'All',
  photos: 'Photos',
  videos: 'Videos',
  favorites: 'Favorites',
});

export const emptyTitleMessages = createMessages('gallery.emptyTitle', {
  all: 'No captures yet',
  photos: 'No photos yet',
  videos: 'No videos yet',
  favorites: 'No favorites yet',
});

export const emptyBodyMessages = createMessages('gallery.emptyBody', {
  all: 'Your photos and videos will appear here.',
  photos: 'The photos you take will appear here.',
  videos: 'Switch the camera to Video to record one.',
  favorites: 'Tap the heart on a shot to keep it here.',
});

export const sortMessages = createMessages('gallery.sort', {
  newest: 'Newest first',
  oldest: 'Oldest first',
  focalAscending: 'Focal length, wide to long',
  focalDescending: 'Focal length, long to wide',
});

export const batchErrorMessages = createMessages('gallery.batchError', {
  emptySelection: 'Select at least one item',
  collageHasVideo: 'A collage takes photos only. Deselect the videos.',
  collagePhotoCount: 'Select 2 to 6 photos for a collage',
  slideshowHasNoPhoto: 'A slideshow skips videos. Select a photo.',
  cardRemoved: 'Insert the SD card to use these photos',
});

export const jobMessages = createMessages('gallery.job', {
  section: 'Not saved yet',
  saving: 'Saving',
  progress: 'Saving {progress, number, percent}',
  failed: 'Not saved',
  label: '{type}, {focalLength}, {status}',
  failedTitle: 'This {type, select, photo {photo} other {video}} wasn’t saved',
  damaged: 'Its file is damaged. It stays on this phone until you discard it.',
  storageFull: 'Storage is almost full. Free up some space, then try again.',
  error: 'Something went wrong while saving it. The capture itself is safe.',
  discard: 'Discard',
  discardTitle: 'Discard this {type, select, photo {photo} other {video}}?',
  discardBody: 'This is the only copy. This can’t be undone.',
});
