// Directory names under a volume's root. Only MEDIA_DIRECTORY exists on an SD card.
export const MEDIA_DIRECTORY = 'media';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

// These two hold uncropped frames. Android's backup rules exclude them by name.
export const SOURCE_DIRECTORY = 'sources';
export const RECORDING_DIRECTORY = 'recordings';
