import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('camera', {
  flash: '{flash, select, auto {Flash auto} on {Flash on} other {Flash off}}',
  torch: 'Torch',
  grid: 'Grid',
  settings: 'Settings',
  unlockTimeLeft: 'Unlocked, {time} left',
  recordingTime: 'Recording, {time}',
  takePhoto: 'Take photo',
  startRecording: 'Start recording',
  stopRecording: 'Stop recording',
  openGallery: 'Open gallery',
  saveFailed: 'A capture wasn’t saved',
  flip: 'Flip camera',
  photo: 'Photo',
  video: 'Video',

  viewfinder: 'Viewfinder',
  focusHint: 'Focuses and shows the exposure slider',
  exposure: 'Exposure',
  // Hermes on iOS ignores the sign options of a number skeleton.
  exposureValue:
    '{isPositive, select, true {+} other {}}{exposureEv, number, ::.0}',
  magnifyHint: 'Tap {focalMm} again to magnify',
  magnified: 'Magnified',

  deniedTitle: 'Camera access is off',
  deniedBody:
    'Sixprime needs the camera to take your photos and record your videos.',
  allowCamera: 'Allow camera',
  noCameraTitle: 'No camera found',
  noCameraBody:
    'You can still open the Gallery to view, edit and share your captures.',
  errorTitle: 'The camera didn’t start',
  errorBody: 'Another app may be using it. Close that app, then try again.',

  storageWarning: 'Storage almost full. Free up space to keep shooting.',
  liveColorWarning:
    'Live colour isn’t available here. Your look will still be saved.',
  microphoneWarning: 'Microphone off. Videos will have no sound.',
  mediaAccessWarning: 'Not saving to your device gallery.',
  allow: 'Allow',
  dismiss: 'Dismiss',

  color: 'Colour',
  mood: 'Mood',
  grade: 'Grade',
  resetColor: 'Reset to neutral',
  intensity: 'Intensity',
  shadow: 'Shadows',
  mid: 'Midtones',
  highlight: 'Highlights',
  tintValue: '{amount, plural, =0 {0} other {{hue}° · #}}',
  nextHue: 'Next hue',
  previousHue: 'Previous hue',
  reset: 'Reset',
});
