import {
  getCategoryNameError,
  getTitleError,
} from '../../src/stores/action_messages';

test.each([
  ['Work', null],
  ['  ', 'Enter a name.'],
  ['A/B', 'Nextcloud doesn’t allow “/” in a name.'],
  ['A\u0007B', 'Nextcloud doesn’t allow an invisible character in a name.'],
  ['.hidden', 'A name can’t start with a dot.'],
  ['download.part', 'Nextcloud reserves names with this ending.'],
  ['a'.repeat(300), 'This name is too long.'],
])('the category name %j gives %j', (text, expectedError) => {
  expect(getCategoryNameError(text)).toBe(expectedError);
});

test.each([
  [' Cafe\u0301 list ', null],
  ['Two  spaces', null],
  ['', 'Enter a title.'],
  ['Why?', 'Nextcloud doesn’t allow “?” in a name.'],
  ['a'.repeat(101), 'This title is too long.'],
])('the title %j gives %j', (text, expectedError) => {
  expect(getTitleError(text)).toBe(expectedError);
});
