import type { TFunction } from 'i18next';

import { getPoem } from '../../../content/poems';
import { getItemAt } from '../../../domain/arrays';
import type { Language } from '../../../domain/language';
import type { Question } from '../../../domain/lesson/lesson';
import type { Poem } from '../../../domain/poem';
import { getAuthorName } from '../../../domain/poem-text/author-name';
import { getPhrases, type Verse } from '../../../domain/poem-text/phrases';
import { findSimilarTakingCards } from '../../../domain/similar-cards';
import type { CharacterName } from '../../../ui/art/character';
import { formatDecidingSyllables } from '../poem-labels';
import { QUESTION_FORMATS, type ChoiceContent } from './question-formats';

/** The spelling in which the choices print each verse. */
const JAPANESE_SPELLINGS = { upper: 'kanji', lower: 'historical' } as const;

export interface Answer {
  poem: Poem;
  selectedPoem: Poem;
  choiceContent: ChoiceContent;
}

export function getAnswer({ poemNumber, selectedPoemNumber, type }: Question): Answer | null {
  if (selectedPoemNumber === null) return null;
  const { choiceContent } = QUESTION_FORMATS[type];
  return { poem: getPoem(poemNumber), selectedPoem: getPoem(selectedPoemNumber), choiceContent };
}

export function getRabbitName(isCorrect: boolean | null): CharacterName {
  if (isCorrect === null) return 'rabbit-greeting';
  return isCorrect ? 'rabbit-cheering' : 'rabbit-thinking';
}

export function isSimilarCardSelected({ poem, selectedPoem, choiceContent }: Answer): boolean {
  return choiceContent === 'lower' && findSimilarTakingCards(poem, [selectedPoem], true).length > 0;
}

function getPrintedPhrases(poem: Poem, verse: Verse, language: Language): string[] {
  return getPhrases(poem, language === 'ja' ? JAPANESE_SPELLINGS[verse] : 'romanized', verse);
}

/** A verse is quoted up to the first phrase in which it differs from the selected one. */
function quoteCorrectChoice(
  { poem, selectedPoem, choiceContent }: Answer,
  language: Language,
): string {
  if (choiceContent === 'author') return getAuthorName(poem, language);
  const verse = choiceContent === 'lower' ? 'lower' : 'upper';
  const phrases = getPrintedPhrases(poem, verse, language);
  const selectedPhrases = getPrintedPhrases(selectedPoem, verse, language);
  const lastIndex = phrases.findIndex((phrase, index) => phrase !== selectedPhrases[index]);
  return phrases.slice(0, lastIndex + 1).join(' ');
}

export function getFeedbackText(answer: Answer, language: Language, t: TFunction<'lesson'>) {
  const { poem, selectedPoem, choiceContent } = answer;
  if (selectedPoem !== poem) {
    const correction = t('feedback.answer', { answer: quoteCorrectChoice(answer, language) });
    return {
      title: t(isSimilarCardSelected(answer) ? 'feedback.similar' : 'feedback.wrong'),
      message: `${correction}\n${t('feedback.reviewTomorrow')}`,
    };
  }
  const message =
    choiceContent === 'author'
      ? t('feedback.poemAuthor', { poemNumber: poem.number, author: getAuthorName(poem, language) })
      : t('feedback.versePair', {
          upperText: formatDecidingSyllables(poem, language),
          lowerText: getItemAt(getPrintedPhrases(poem, 'lower', language), 0),
        });
  return { title: t('feedback.correct'), message };
}
