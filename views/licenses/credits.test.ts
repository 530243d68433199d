import fs from 'node:fs';
import {LIBRARY_CREDITS} from './credits';

const readLicense = name =>
  JSON.parse(
    fs.readFileSync(
      `${__dirname}/../../node_modules/${name}/package.json`,
      'utf8',
    ),
  ).license;

it('gives each library the license that its package declares', () => {
  const expected = LIBRARY_CREDITS.map(({name}) => ({
    name,
    license: readLicense(name),
  }));

  expect(LIBRARY_CREDITS).toEqual(expected);
});
