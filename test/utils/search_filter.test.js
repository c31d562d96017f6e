import {filterSummaries} from '../../src/utils/search_filter';

const TRAM = {localId: 'tram'};
const TRAIN = {localId: 'train'};
const SUMMARIES = [TRAM, TRAIN];

function createTexts() {
  return new Map([
    ['tram', 'lisbon tram'],
    ['train', 'porto train'],
  ]);
}

test.each([
  [['tra'], ['tram'], [TRAM]],
  [['tram'], ['tra'], [TRAM, TRAIN]],
  [['tram'], ['porto'], [TRAIN]],
  [['tra', 'porto'], ['tra'], [TRAM, TRAIN]],
])('follows the words from %j to %j', (lastWords, words, expected) => {
  const textsById = createTexts();
  filterSummaries(SUMMARIES, textsById, lastWords);

  const matches = filterSummaries(SUMMARIES, textsById, words);

  expect(matches).toEqual(expected);
});

test('tests a summary that the last search did not have', () => {
  const textsById = createTexts();
  filterSummaries([TRAM], textsById, ['tr']);

  const matches = filterSummaries(SUMMARIES, textsById, ['tra']);

  expect(matches).toEqual([TRAM, TRAIN]);
});
