import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('editor', {
  title: 'Edit',
  adjust: 'Adjust',
  crop: 'Crop',
  lens: 'Lens',
  photo: 'Photo',
  compareHint: 'Hold to compare with the original',
  original: 'Original',
  rotate: 'Rotate 90°',
  resetCrop: 'Reset crop',
  portrait: 'Portrait',
  landscape: 'Landscape',
  intensity: 'Intensity',
  noSourceTitle: 'Lens and mood are fixed',
  noSourceBody:
    'Changing them needs the uncropped original. It’s kept for 30 days, and this photo no longer has one.',
  collageBody:
    'A collage has no lens or mood of its own. Edit its photos first, then make it again.',
});

export const adjustmentMessages = createMessages('editor.adjustment', {
  brightness: 'Brightness',
  contrast: 'Contrast',
  highlights: 'Highlights',
  shadows: 'Shadows',
  saturation: 'Saturation',
  warmth: 'Warmth',
  sharpness: 'Sharpness',
  vignette: 'Vignette',
});

export const ratioMessages = createMessages('editor.ratio', {
  free: 'Free',
  square: '1:1',
  standard: '4:3',
  wide: '16:9',
});

export const cropMessages = createMessages('editor.cropFrame', {
  label: 'Crop frame',
  moveLeft: 'Move left',
  moveRight: 'Move right',
  moveUp: 'Move up',
  moveDown: 'Move down',
});
