import { createRules } from '../../../../dev/sample-karuta';
import { countFieldColumns, layOutCompactBoard, layOutWideBoard } from './board-layout';

const PHONE = { width: 390, height: 763, isWide: false };
const LANDSCAPE_PHONE = { width: 750, height: 369, isWide: true };
const UNFOLDED = { width: 840, height: 652, isWide: true };

test('a phone has one row of four cards, 89 wide', () => {
  const { field } = layOutCompactBoard(createRules({ fieldSize: 4 }), PHONE);
  expect(field).toMatchObject({ columnCount: 4, cardWidth: 89 });
});

test('an unfolded phone has two rows of four cards, 175 wide', () => {
  const { field } = layOutWideBoard(createRules({ fieldSize: 8 }), UNFOLDED);
  expect(field).toMatchObject({ columnCount: 4, cardWidth: 175 });
});

test('a phone in landscape keeps four cards in one row', () => {
  expect(countFieldColumns(4, LANDSCAPE_PHONE)).toBe(4);
});

test('a phone in landscape centers a field of two cards', () => {
  expect(countFieldColumns(2, LANDSCAPE_PHONE)).toBe(2);
});

test('no field size puts a column across the fold', () => {
  const columnCounts = [1, 2, 3, 4, 5, 6, 7, 8].map((size) => countFieldColumns(size, UNFOLDED));
  expect(columnCounts).toEqual([2, 2, 2, 2, 4, 4, 4, 4]);
});
