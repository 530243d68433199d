import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('welcome', {
  brand: 'Sixprime',
  focalTitle: 'Six classic lenses.\nOne camera.',
  focalBody:
    'From a wide 24\u00A0mm to a tight 135\u00A0mm. See the frame before you take it.',
  colorTitle: 'Pick a mood.\nDial it in.',
  colorBody:
    'Six colour moods, live in the viewfinder. What you see is what is saved.',
  galleryTitle: 'Change the lens\nafter the shot.',
  galleryBody:
    'Reframe, edit and make collages in your own gallery. Nothing is uploaded.',
  cardPosition: 'Card {position} of {count}',
  start: 'Start',
});
