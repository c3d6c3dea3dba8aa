import { getSceneName } from './scene';

test.each([
  ['2026-12-14', 'winter'],
  ['2026-12-15', 'new-year'],
  ['2027-01-15', 'new-year'],
  ['2027-01-16', 'winter'],
  ['2027-02-28', 'winter'],
  ['2027-03-01', 'spring'],
  ['2027-05-31', 'spring'],
  ['2027-06-01', 'summer'],
  ['2027-09-01', 'autumn'],
  ['2027-11-30', 'autumn'],
])('the scene on %s is %s', (date, expectedScene) => {
  expect(getSceneName(date, true)).toBe(expectedScene);
});

test('New Year shows the winter scene while the decoration is off', () => {
  expect(getSceneName('2027-01-01', false)).toBe('winter');
});
