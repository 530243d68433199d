import {countCharacters, feedbackFormSchema} from './feedback';

const isValidText = text =>
  feedbackFormSchema.isValidSync({
    category: 'bug',
    text,
    includeDiagnostics: false,
  });

it('counts an emoji as one character', () => {
  expect(countCharacters('a📷')).toBe(2);
});

it.each([
  ['10 letters', 'a'.repeat(10)],
  ['2,000 letters', 'a'.repeat(2000)],
  ['2,000 emoji', '📷'.repeat(2000)],
])('accepts %s', (_description, text) => {
  expect(isValidText(text)).toBe(true);
});

it.each([
  ['9 letters', 'a'.repeat(9)],
  ['9 emoji', '📷'.repeat(9)],
  ['9 letters padded with whitespace', ' aaaaaaaaa\n'],
  ['2,001 letters', 'a'.repeat(2001)],
  ['a NUL character', 'Before \0 and after'],
  ['a lone high surrogate', 'Before \ud83d and after'],
  ['a lone low surrogate', 'Before \udcf7 and after'],
])('rejects %s', (_description, text) => {
  expect(isValidText(text)).toBe(false);
});
