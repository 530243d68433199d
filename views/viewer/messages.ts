import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('viewer', {
  info: 'Info',
  edit: 'Edit',
  crop: 'Crop',
  duplicate: 'Duplicate',
  duplicated: 'Duplicated',
  toggleControls: 'Show or hide controls',
  playbackPosition: 'Playback position',
  playbackValue: '{position} of {duration}',
  moodCaption: '{mood} {intensity}',
  cardRemovedBody:
    'Insert the card to see this {type, select, photo {photo} other {video}}.',
  unreadableTitle:
    'Can’t open this {type, select, photo {photo} other {video}}',
  unreadableBody: 'Its file is damaged, or was changed by another app.',
});

export const infoMessages = createMessages('viewer.info', {
  focalLength: 'Focal length',
  photos: 'Several photos',
  size: 'Size',
  duration: 'Duration',
  mood: 'Mood',
  moodValue: '{mood} · {intensity}',
  grade: 'Colour grade',
  gradeValue: 'Custom',
  exposure: 'Exposure',
  shortExposure: '1/{denominator} s',
  longExposure: '{seconds, number, ::.#} s',
  aperture: 'f/{fNumber, number, ::.#}',
  iso: 'ISO {iso}',
  savedTo: 'Saved to',
  internal: 'Phone storage',
  sd: 'SD card',
  location: 'Location',
  none: 'None',
});
