import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('licenses', {
  title: 'Licences',
  photosSection: 'Photographs, cropped and resized',
  fontsSection: 'Fonts',
  librariesSection: 'Open-source software',
  aitzolWorks: 'Mountain path, Dogs at a window, Sunset',
  trevorWorks: 'Fig bowl, Paint brushes',
  clemensWorks: 'Dandelions',
});
