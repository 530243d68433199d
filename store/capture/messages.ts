import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('capture', {
  photoFailed: 'Couldn’t take the photo. Try again.',
  recordingFailed: 'Couldn’t start recording. Try again.',
  recordingInterrupted: 'Recording was interrupted',
  recordingSizeLimit: 'Recording stopped to leave room to save it',
  recordingEmpty: 'The recording ended before anything was captured',
  saveFailed:
    'Couldn’t save a {type, select, video {video} other {photo}}. Retry it in the Gallery.',
  damaged:
    'A {type, select, video {video} other {photo}} is damaged. It’s kept in the Gallery.',
  discardFailed: 'Couldn’t discard the capture. Try again.',
});
