import {createMessages} from '../i18n/createMessages';

export const commonMessages = createMessages('common', {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  retry: 'Try again',
  openSettings: 'Open settings',
  loading: 'Loading',
  locked: 'Locked',
  focalLength: '{focalMm} mm',
  megapixels: '{megapixels, number, ::.0} MP',
  dimensions: '{width} × {height}',
  kilobytes: '{value, number, ::.} KB',
  megabytes: '{value, number, ::.#} MB',
  gigabytes: '{value, number, ::.#} GB',
});

export const moodMessages = createMessages('mood', {
  natural: 'Natural',
  warmFilm: 'Warm Film',
  tealOrange: 'Teal-Orange',
  mono: 'Mono',
  faded: 'Faded',
  coolNight: 'Cool Night',
});

export const planMessages = createMessages('plan', {
  monthly: 'Monthly',
  sixMonth: '6 months',
  yearly: 'Yearly',
  subscriber: 'Subscribed',
  status: '{plan} · paid until {date}',
  allIncluded: 'Every lens and mood, and no ads',
});
