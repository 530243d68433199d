import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('slideshow', {
  exit: 'Exit slideshow',
  paused: 'Paused',
  resume: 'Resume',
  unreadable: 'Couldn’t open these photos',
});
