import { createProgressByPoem } from '../../../dev/sample-records';
import { POEMS } from '../../content/poems';
import { matchesFilters, type PoemFilters } from './filters';

const PROGRESS_BY_POEM = createProgressByPoem([
  { poemNumber: 1, level: 5 },
  { poemNumber: 2, level: 5 },
  { poemNumber: 3, level: 0 },
]);

function filterPoemNumbers(filters: Partial<PoemFilters>): number[] {
  return POEMS.filter((poem) =>
    matchesFilters(poem, { season: null, status: null, ...filters }, PROGRESS_BY_POEM),
  ).map((poem) => poem.number);
}

test('lets every poem pass without a filter', () => {
  expect(filterPoemNumbers({})).toHaveLength(100);
});

test('selects the poems of a season', () => {
  expect(filterPoemNumbers({ season: 'summer' })).toEqual([2, 36, 81, 98]);
});

test('counts an answered poem at level 0 as learning', () => {
  expect(filterPoemNumbers({ status: 'learning' })).toEqual([3]);
});

test('requires both the season and the status', () => {
  expect(filterPoemNumbers({ season: 'summer', status: 'new' })).toEqual([36, 81, 98]);
});
