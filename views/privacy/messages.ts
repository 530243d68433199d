import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('privacy', {
  title: 'Privacy',
  mediaTitle: 'Your photos stay on your phone',
  mediaBody:
    'Sixprime has no account and uploads no photos or videos. They leave the app only when you share them, or as the copy in your device gallery, which you can turn off in Settings. On an iPhone, your iCloud backup includes them.',
  originalsTitle: 'Uncropped originals',
  originalsBody:
    'So that you can change the lens after the shot, the camera’s whole frame is kept for 30 days. It shows what you framed out, so it is private to the app, never shared and left out of backups. It is deleted with the last photo that uses it, or sooner if space runs low. You can remove all originals in Settings.',
  locationTitle: 'No location',
  locationBody:
    'Sixprime never asks where you are. Saved photos carry the camera’s make and model, the exposure and the time, and no location.',
  permissionsTitle: 'Permissions',
  permissionsBody:
    'The camera runs only while the viewfinder is on screen. The microphone is used only in video mode. Gallery access lets Sixprime add your shots, not read your library.',
  feedbackTitle: 'Feedback',
  feedbackBody:
    'Feedback goes to our own server: the category, your text, the time and a random number that stops duplicates. If you turn on diagnostics, it also has the app version, phone model, system version and language, exactly as the form shows them. We don’t store your IP address.',
  adsTitle: 'No tracking',
  adsBody:
    'The ads are our own and are built into the app. There is no analytics or advertising network. Your app store handles subscriptions, and we never see your payment details.',
});
