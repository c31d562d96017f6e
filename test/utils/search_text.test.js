import fc from 'fast-check';
import {
  findMatchRanges,
  foldText,
  parseQuery,
  splitByRanges,
} from '../../src/utils/search_text';

function getMatchedTexts(text, query) {
  return findMatchRanges(text, parseQuery(query)).map(({start, end}) =>
    text.slice(start, end),
  );
}

describe('findMatchRanges', () => {
  test.each([
    ['ß by ss', 'Die Straße hier', 'STRASSE', 'Straße'],
    ['ss by ß', 'HAUPTSTRASSE', 'straße', 'STRASSE'],
    ['capital ẞ', 'GROẞE Sache', 'grosse', 'GROẞE'],
    ['text after ß', 'Maß für Maße', 'fur', 'für'],
    ['final sigma inside a word', 'ο κόσμος', 'ΚΟΣ', 'κόσ'],
    ['Greek capitals by a word with tonos', 'Η ΟΔΟΣ', 'οδός', 'ΟΔΟΣ'],
    ['dotted İ', 'Yarın İstanbul', 'istanbul', 'İstanbul'],
    ['dotless ı', 'sarı ışık', 'IŞIK', 'ışık'],
    ['Russian capitals', 'Новый ГОД', 'год', 'ГОД'],
    ['ё by е', 'Купить ёлку', 'елку', 'ёлку'],
    ['Russian with a stress mark', 'за\u0301мок', 'замок', 'за\u0301мок'],
    ['kanji without spaces', '明日は東京へ行く', '東京', '東京'],
    ['decomposed voiced kana', 'あか\u3099き', 'が', 'か\u3099'],
    ['half-width voiced kana', 'のｶﾞｲﾄﾞを', 'ガイド', 'ｶﾞｲﾄﾞ'],
    ['full-width Latin', 'ＷｉＦｉ設定', 'wifi', 'ＷｉＦｉ'],
    [
      'decomposed Hangul',
      '새 메모'.normalize('NFD'),
      '모',
      '모'.normalize('NFD'),
    ],
    ['a decomposed accent', 'un cafe\u0301 noir', 'café', 'cafe\u0301'],
    ['letters with a stroke', 'do Łodzi', 'lodzi', 'Łodzi'],
    ['a typographic apostrophe', "Don't go", 'don’t', "Don't"],
    [
      'text between an expansion and a contraction',
      'ß tea e\u0301',
      'tea',
      'tea',
    ],
    ['text after an emoji', '🌱 basil', 'basil', 'basil'],
    ['pattern characters as text', 'a 50%_(.*) b', '%_(.*)', '%_(.*)'],
  ])('finds %s', (_, text, query, expected) => {
    expect(getMatchedTexts(text, query)).toEqual([expected]);
  });

  test.each([
    ['がき', 'か'],
    ['パン', 'バン'],
    ['мой', 'мои'],
    ['한', '하'],
    ['a ≠ b', '='],
  ])('keeps %s distinct from %s', (text, query) => {
    expect(getMatchedTexts(text, query)).toEqual([]);
  });

  test('sorts the matches of several words', () => {
    expect(getMatchedTexts('red green red', 'green red')).toEqual([
      'red',
      'green',
      'red',
    ]);
  });

  test('merges overlapping matches', () => {
    expect(getMatchedTexts('planning', 'plan anni')).toEqual(['planni']);
  });

  test('locates a word after any text', () => {
    const property = fc.property(fc.string({unit: 'grapheme'}), prefix => {
      expect(getMatchedTexts(`${prefix} needle.`, 'needle')).toEqual([
        'needle',
      ]);
    });

    fc.assert(property, {seed: 1, numRuns: 1000});
  });
});

test('folds a non-breaking space to a space', () => {
  expect(foldText('10\u00a0KM')).toBe('10 km');
});

test('parses a query into distinct words at any whitespace', () => {
  expect(parseQuery(' Plan\u3000東京\tplan ')).toEqual(['plan', '東京']);
});

test('splits text at a range that starts before it', () => {
  const range = {start: -2, end: 3};

  expect(splitByRanges('abcdef', [range])).toEqual([
    {text: 'abc', range},
    {text: 'def'},
  ]);
});
