import { formatLabels, listSpokenPhones } from './spectrum';
import { buildTimeline } from './timeline';

const PHONES = listSpokenPhones(buildTimeline(1, 'upper'));

test('a label starts with its times in units of 100 ns and its quinphone', () => {
  expect(formatLabels(PHONES)[2]?.split('/')[0]).toBe('2200000 3000000 sil^a-k+i=n');
});

test('a padding mora follows the last mora', () => {
  expect(PHONES.slice(-5).map((phone) => phone.phoneme)).toEqual(['m', 'i', 't', 'o', 'sil']);
});
