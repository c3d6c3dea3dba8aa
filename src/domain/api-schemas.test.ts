import { countFeedbackCharacters, feedbackDraftSchema } from './api-schemas';

const textSchema = feedbackDraftSchema.shape.text;

describe.each(['a', 'あ', '𠮷', '🍁'])('the character %s', (character) => {
  test('counts as one', () => {
    expect(countFeedbackCharacters(character)).toBe(1);
  });

  test('is accepted 1,000 times', () => {
    expect(textSchema.safeParse(character.repeat(1000)).success).toBe(true);
  });

  test('is refused 1,001 times', () => {
    expect(textSchema.safeParse(character.repeat(1001)).success).toBe(false);
  });
});

test('surrounding whitespace is not counted', () => {
  expect(countFeedbackCharacters('\u3000あ い\n')).toBe(3);
});
