import memoize from 'lodash/memoize';

const NON_ASCII = /[\u0080-\uffff]/;

// A combining accent, except where it forms a separate letter (й, ў, ї, ѓ, ќ)
// or negates a symbol (U+0338, as in ≠).
const ACCENT =
  /[\u0300-\u0337\u0339-\u036f](?<![иу]\u0306|і\u0308|[гк]\u0301)/g;

// Equivalents that neither decomposition nor toLowerCase produces. The
// quotation marks are those that the iOS keyboard substitutes while typing.
const EQUIVALENTS = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_EQUIVALENT = new RegExp(
  `[${Object.keys(EQUIVALENTS).join('')}]`,
  'g',
);

// One code point and those that can compose with it: combining marks, Hangul
// vowels and final consonants, and half-width voicing marks.
const CLUSTER = /[^][\p{M}\u1160-\u11ff\u314f-\u3163\uff9e\uff9f]*/gu;
// Each cluster is one code unit in the listed ranges: Latin, Greek and Cyrillic,
// Hebrew and Arabic letters, punctuation, kana, ideographs, Hangul syllables.
const POSSIBLE_LONG_CLUSTER =
  /[^\s!-\u02ff\u0370-\u0482\u05d0-\u05ea\u0621-\u064a\u2000-\u20cf\u3000-\u3029\u3041-\u3096\u30a0-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/;

/** Removes the differences that search ignores: case, normal form, accents. */
export function foldText(text) {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  // The result is recomposed so that か is not a substring of が.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(HAS_EQUIVALENT, character => EQUIVALENTS[character])
    .normalize('NFC');
}

/** Returns the distinct folded words of `query`. */
export function parseQuery(query) {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}

/**
 * Returns the distinct folded words of `text` as one string. No word of a query
 * has whitespace, so it matches exactly the queries that the whole text does.
 */
export function createSearchText(text) {
  return parseQuery(text).join(' ');
}

const foldCluster = memoize(foldText);

function findOccurrences(foldedText, word) {
  const ranges = [];
  let start = foldedText.indexOf(word);
  while (start !== -1) {
    const end = start + word.length;
    ranges.push({start, end});
    start = foldedText.indexOf(word, end);
  }
  return ranges;
}

// Only a long cluster shrinks in folding. Without one, equal lengths also show
// that no character has expanded.
function hasSameOffsets(text, foldedText) {
  return text.length === foldedText.length && !POSSIBLE_LONG_CLUSTER.test(text);
}

/** Returns, for each code unit of the folded `text`, its range in `text`. */
function getSourceRanges(text) {
  const sourceRanges = [];
  let start = 0;
  for (const cluster of text.match(CLUSTER)) {
    const range = {start, end: start + cluster.length};
    const foldedLength = foldCluster(cluster).length;
    for (let index = 0; index < foldedLength; index++) {
      sourceRanges.push(range);
    }
    start = range.end;
  }
  return sourceRanges;
}

function mergeOverlaps(ranges) {
  const mergedRanges = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start < previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/**
 * Returns the sorted, non-overlapping `{start, end}` ranges of `text` that
 * match one of the folded, non-empty `words`.
 */
export function findMatchRanges(text, words) {
  const foldedText = foldText(text);
  const ranges = words.flatMap(word => findOccurrences(foldedText, word));
  if (ranges.length === 0 || hasSameOffsets(text, foldedText)) {
    return mergeOverlaps(ranges);
  }
  const sourceRanges = getSourceRanges(text);
  return mergeOverlaps(
    ranges.map(({start, end}) => ({
      start: sourceRanges[start].start,
      end: sourceRanges[end - 1].end,
    })),
  );
}

/**
 * Splits `text` into `{text, range}` segments, where `range` is undefined
 * between `ranges`. A range may extend beyond either end of `text`.
 */
export function splitByRanges(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const range of ranges) {
    const start = Math.max(range.start, 0);
    segments.push(
      {text: text.slice(offset, start)},
      {text: text.slice(start, range.end), range},
    );
    offset = range.end;
  }
  segments.push({text: text.slice(offset)});
  return segments.filter(segment => segment.text !== '');
}
