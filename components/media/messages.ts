import {createMessages} from '../../i18n/createMessages';

export const mediaMessages = createMessages('media', {
  today: 'Today',
  yesterday: 'Yesterday',
  photo: 'Photo',
  video: 'Video',
  collage: 'Collage',
  share: 'Share',
  favorite: 'Favorite',
  delete: 'Delete',
  play: 'Play',
  pause: 'Pause',
  position: '{position, number} of {count, number}',
  cardRemoved: 'SD card removed',
  deleteTitle:
    'Delete {count, plural, one {this {type, select, photo {photo} other {video}}} other {# {type, select, photo {photos} video {videos} other {items}}}}?',
  deleteConfirm:
    'Delete {count, plural, one {{type, select, photo {photo} other {video}}} other {# {type, select, photo {photos} video {videos} other {items}}}}',
  deleteBody: 'This can’t be undone.',
  deleteBodyWithCopy:
    'This can’t be undone. {count, plural, one {Any copy in your device gallery stays} other {Any copies in your device gallery stay}} there.',
});
