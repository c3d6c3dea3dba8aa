import { POEMS } from '../../content/poems';
import { poemDetail } from '../../i18n/en/poem-detail';

test('has a message for the source anthology of every poem', () => {
  expect(POEMS.filter(({ source }) => !(source in poemDetail.anthologies))).toEqual([]);
});

test('has a message for the source section of every poem', () => {
  expect(POEMS.filter((poem) => !(poem.sourceSection in poemDetail.anthologySections))).toEqual([]);
});
