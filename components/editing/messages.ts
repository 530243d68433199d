import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('editing', {
  saving: 'Saving…',
  discardTitle: 'Discard changes?',
  discardBody:
    'Your changes haven’t been saved. Your originals stay as they are.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  unreadableTitle:
    'Can’t open {count, plural, one {this photo} other {these photos}}',
  unreadableBody:
    '{count, plural, one {The file} other {A file}} is damaged, or is on an SD card that has been removed.',
});
