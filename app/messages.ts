import {createMessages} from '../i18n/createMessages';

export const messages = createMessages('recovery', {
  title: 'Something went wrong',
  body: 'Your photos and videos are safe. Try this screen again.',
  backToCamera: 'Back to camera',
});
