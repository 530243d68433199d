import {dependencies} from '../../package.json';
import {messages} from './messages';

// Each `license` is an SPDX identifier.

export const PHOTO_CREDITS = [
  {
    author: 'Aitzol Berasategi',
    works: messages.aitzolWorks,
    license: 'CC-BY-4.0',
  },
  {
    author: 'Trevor “Freespace”',
    works: messages.trevorWorks,
    license: 'CC-BY-4.0',
  },
  {
    author: 'Clemens Engelhardt',
    works: messages.clemensWorks,
    license: 'CC0-1.0',
  },
];

export const FONT_CREDITS = [
  {name: 'Barlow', author: 'The Barlow Project Authors', license: 'OFL-1.1'},
  {name: 'Inter', author: 'The Inter Project Authors', license: 'OFL-1.1'},
];

const NON_MIT_LICENSES: Record<string, string> = {
  formik: 'Apache-2.0',
  'react-intl': 'BSD-3-Clause',
};

export const LIBRARY_CREDITS = Object.keys(dependencies).map(name => ({
  name,
  license: NON_MIT_LICENSES[name] ?? 'MIT',
}));
