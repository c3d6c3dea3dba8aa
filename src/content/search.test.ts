import type { Language } from '../domain/language';
import { searchPoems } from './search';

function findPoemNumbers(query: string, language: Language = 'ja'): number[] {
  return searchPoems(query, language).map(({ poemNumber }) => poemNumber);
}

describe('text', () => {
  test.each([
    ['こいすちょう', 41],
    ['こひすてふ', 41],
    ['こいすちょー', 41],
    ['こいすちよう', 41],
    ['ちはやふる', 17],
    ['チハヤ', 17],
    ['ﾁﾊﾔﾌﾞﾙ', 17],
    ['あきのたのかりほ', 1],
    ['　あきの　たの  かりほ ', 1],
    ['秋のたの', 1],
    ['露にぬれつゝ', 1],
    ['「ちはやぶる、神代も聞かず」', 17],
    ['明けやらぬ', 85],
    ['明けやらぬ閨のひま', 85],
    ['yoru wa moete', 49],
    ['紅葉 鹿', 5],
    ['鹿 紅葉', 5],
    ['Chihayaburu', 17],
    ['chihayafuru', 17],
    ['TIHAYABURU', 17],
    ['Ōeyama', 60],
    ['おおさかやま', 25],
    ['天香具山', 2],
    ['天香久山', 2],
    ['田子浦', 4],
    ['富士山', 4],
    ['ふじさん', 4],
  ])('finds only the right poem for %j', (query, expected) => {
    expect(findPoemNumbers(query)).toEqual([expected]);
  });

  test('finds a place name without its の, also across a phrase break', () => {
    expect(findPoemNumbers('逢坂関')).toEqual([10, 62]);
  });

  test('does not match a kanji by its reading alone', () => {
    expect(findPoemNumbers('飽きの田')).toEqual([]);
  });

  test('requires every term', () => {
    expect(findPoemNumbers('紅葉 富士')).toEqual([]);
  });
});

describe('author', () => {
  test.each([
    ['せみまる', 10],
    ['前中納言匡房', 73],
    ['大江匡房', 73],
    ['藤原 ていか', 97],
    ['小野の小町', 9],
    ['藤原の定家', 97],
    ['菅原の道真', 24],
    ['源の実朝', 93],
    ['おのこまち', 9],
    ['ふじわらていか', 97],
    ['かきのもとひとまろ', 3],
    ['ありわらのなりひらのあそん', 17],
    ['Sei Shōnagon', 62],
    ["Shun'e", 85],
    ['Impumon-in', 90],
    ['Empress Jito', 2],
  ])('finds %j first', (query, expected) => {
    expect(findPoemNumbers(query, 'en')[0]).toBe(expected);
  });
});

describe('number', () => {
  test.each([
    '17',
    '１７',
    '017',
    '17番',
    '17 番',
    '17ばん',
    '17ばんめ',
    '17番の歌',
    '17ばんのうた',
    '十七',
    '第十七首',
    'No. 17',
    '#17',
  ])('reads %j as poem 17', (query) => {
    expect(findPoemNumbers(query)).toEqual([17]);
  });

  test('lists a kanji numeral as a number before it as text', () => {
    expect(findPoemNumbers('八十')).toEqual([80, 11]);
  });

  test.each(['0', '101', '1 7'])('finds nothing for %j', (query) => {
    expect(findPoemNumbers(query)).toEqual([]);
  });
});

describe('translation', () => {
  test('finds English words by their start', () => {
    expect(searchPoems('Crims', 'en')).toEqual([{ poemNumber: 17, isTranslationMatch: true }]);
  });

  test.each([
    ['mount fuji', 4],
    ['maple deer', 5],
  ])('finds %j first', (query, expected) => {
    expect(findPoemNumbers(query, 'en')[0]).toBe(expected);
  });

  test('is not searched in Japanese', () => {
    expect(findPoemNumbers('crimson', 'ja')).toEqual([]);
  });

  test('ranks below a match in the poem', () => {
    const flags = searchPoems('mine', 'en').map((result) => result.isTranslationMatch);
    expect(flags.join()).toMatch(/^(false,)+true(,true)*$/);
  });
});

describe('order', () => {
  test('ranks the start of the upper verse, then of the lower verse, then the middle', () => {
    expect(findPoemNumbers('有明')).toEqual([30, 21, 31, 81]);
  });

  test('ranks consecutive terms above separate ones', () => {
    expect(findPoemNumbers('秋 風')).toEqual([79, 71, 94, 37, 22]);
  });
});

describe('incomplete and unusual input', () => {
  test.each(['ちはｙ', 'ちはやb', 'chihay', '神代もｋ', 'かみよもきかずたｔｓ'])(
    'finds poem 17 first for the half-typed %j',
    (query) => {
      expect(findPoemNumbers(query)[0]).toBe(17);
    },
  );

  test('does not complete a final ん to な', () => {
    expect(findPoemNumbers('みちこそん')).toEqual([]);
  });

  test.each(['(', '*', '%', '.*', '[', '\\', "'", '🌸', '\u0000', 'ー', 'っ', '__proto__'])(
    'finds nothing for %j',
    (query) => {
      expect(findPoemNumbers(query)).toEqual([]);
    },
  );

  test.each(['', ' \u3000\n'])('lists all poems for the blank query %j', (query) => {
    expect(findPoemNumbers(query)).toHaveLength(100);
  });

  test('finds nothing for five million pasted characters', () => {
    expect(findPoemNumbers('あきのたの'.repeat(1_000_000))).toEqual([]);
  });
});

test('builds no index entry on import or for a blank query', () => {
  jest.isolateModules(() => {
    const search = jest.requireActual<typeof import('./search')>('./search');
    search.searchPoems('', 'ja');
    expect(search.extendSearchIndex(10)).toBe(90);
  });
});
