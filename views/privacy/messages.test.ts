import fs from 'node:fs';
import {messages} from './messages';

it('shows the text of PRIVACY-POLICY.md', () => {
  const policy = fs.readFileSync(
    `${__dirname}/../../PRIVACY-POLICY.md`,
    'utf8',
  );

  const missingTexts = Object.values(messages).filter(
    ({defaultMessage}) => !policy.includes(defaultMessage),
  );

  expect(missingTexts).toEqual([]);
});
