import { getGreeting } from './greeting';

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:00', 'daytime'],
  ['18:00', 'evening'],
])('the greeting at %s is %s', (time, expectedGreeting) => {
  expect(getGreeting(new Date(`2026-11-18T${time}`), 'autumn', true)).toBe(expectedGreeting);
});

test('a user who has not studied is welcomed', () => {
  expect(getGreeting(new Date('2026-11-18T09:00'), 'autumn', false)).toBe('welcome');
});

test.each([
  ['2026-12-31T23:59', 'evening'],
  ['2027-01-01T00:00', 'newYear'],
])('with the New Year decoration, the greeting at %s is %s', (time, expectedGreeting) => {
  expect(getGreeting(new Date(time), 'new-year', true)).toBe(expectedGreeting);
});
