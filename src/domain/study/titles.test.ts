import { createProgressByPoem } from '../../../dev/sample-records';
import { POEMS } from '../../content/poems';
import { ALL_POEM_NUMBERS } from '../poem';
import { getQualifiedTitleIds } from './titles';

function getTitleIds(memorizedPoemNumbers: number[]) {
  const records = memorizedPoemNumbers.map((poemNumber) => ({ poemNumber, level: 5 }));
  return getQualifiedTitleIds(POEMS, createProgressByPoem(records));
}

test.each([10, 25, 50, 75, 100])('memorized poem number %d earns a title', (count) => {
  expect(getTitleIds(ALL_POEM_NUMBERS.slice(0, count - 1))).not.toContain(`memorized${count}`);
  expect(getTitleIds(ALL_POEM_NUMBERS.slice(0, count))).toContain(`memorized${count}`);
});

test('the seven one-syllable poems earn their title', () => {
  expect(getTitleIds([18, 22, 57, 70, 77, 81, 87])).toEqual(['oneSyllable']);
});

test('six of the one-syllable poems and one other poem earn no title', () => {
  expect(getTitleIds([1, 22, 57, 70, 77, 81, 87])).toEqual([]);
});

test('the six six-syllable poems earn their title', () => {
  expect(getTitleIds([11, 15, 31, 50, 64, 76])).toEqual(['longDeciding']);
});
