import {
  buildCategoryTree,
  getCategoryName,
  getParentPath,
  isInCategory,
  joinCategoryPath,
  normalizeCategoryName,
  replaceCategoryPrefix,
  validateCategoryName,
} from '../../src/utils/category_path';

function buildTree(noteCategories, localCategories = []) {
  const summaries = noteCategories.map(category => ({category}));
  return buildCategoryTree(summaries, localCategories);
}

test.each([
  ['Work', 'Work', true],
  ['Work/Projects', 'Work', true],
  ['Workshop', 'Work', false],
  ['work', 'Work', false],
  ['', '', true],
  ['Work', '', false],
])('%j is in %j: %s', (path, ancestorPath, expected) => {
  expect(isInCategory(path, ancestorPath)).toBe(expected);
});

test.each([
  ['Work', '$& Job'],
  ['Work/Work', '$& Job/Work'],
  ['Workshop', 'Workshop'],
])('renaming Work turns %j into %j', (path, expected) => {
  expect(replaceCategoryPrefix(path, 'Work', '$& Job')).toBe(expected);
});

test.each(['A', 'A/B/C'])('the parent and name of %s join back to it', path => {
  expect(joinCategoryPath(getParentPath(path), getCategoryName(path))).toBe(
    path,
  );
});

test('trims and composes a typed name', () => {
  expect(normalizeCategoryName(' Cafe\u0301 ')).toBe('Café');
});

test.each([
  ['  ', {code: 'empty'}],
  ['A/B', {code: 'invalidCharacter', character: '/'}],
  ['Why?', {code: 'invalidCharacter', character: '?'}],
  ['A\tB', {code: 'invalidCharacter', character: '\t'}],
  [' .hidden', {code: 'leadingDot'}],
  ['Spare.part', {code: 'reservedSuffix'}],
  ['語'.repeat(84), {code: 'tooLong'}],
  ['Ideas & plans (v1.2) 🌱', null],
])('validates the name %j as %j', (text, expected) => {
  expect(validateCategoryName(text)).toEqual(expected);
});

test('counts the notes of sub-categories in every ancestor', () => {
  const tree = buildTree(['A/B/C', 'A/B/C', 'A', '']);

  expect(tree).toMatchObject([
    {
      path: 'A',
      noteCount: 3,
      children: [
        {path: 'A/B', noteCount: 2, children: [{name: 'C', noteCount: 2}]},
      ],
    },
  ]);
});

test('includes a local category without notes', () => {
  expect(buildTree([], ['Ideas'])).toEqual([
    {path: 'Ideas', name: 'Ideas', noteCount: 0, children: []},
  ]);
});

test('sorts names without regard to case, and numbers by value', () => {
  const tree = buildTree(['Week 10', 'constructor', 'Week 2', 'Äpfel']);

  expect(tree.map(node => node.name)).toEqual([
    'Äpfel',
    'constructor',
    'Week 2',
    'Week 10',
  ]);
});
