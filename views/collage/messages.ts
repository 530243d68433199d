import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('collage', {
  title: 'Collage',
  hint: 'Tap to crop. Hold and drag to swap.',
  layout: 'Layout',
  spacing: 'Spacing',
  cell: 'Photo {photoNumber}, position {position} of {count}',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  cropTitle: 'Crop photo',
  cropConfirm: 'Done',
  cropFailed: 'Couldn’t crop this photo. Try again.',
});

export const templateMessages = createMessages('collage.template', {
  grid: 'Grid',
  rows: 'Rows',
  columns: 'Columns',
  largeLeft: 'Large photo on the left',
  largeTop: 'Large photo at the top',
  largeCorner: 'Large photo in the corner',
  mosaic: 'Mosaic',
});
