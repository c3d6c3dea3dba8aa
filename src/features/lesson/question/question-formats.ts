import type { PoemClip } from '../../../domain/clip';
import type { QuestionType } from '../../../domain/lesson/lesson';
import type { Verse, VerseSelection } from '../../../domain/poem-text/phrases';

/** The part of its poem that a choice shows. */
export type ChoiceContent = VerseSelection | 'author';

interface QuestionFormat {
  choiceContent: ChoiceContent;
  /** The clips of the prompt. None of them recites `choiceContent`. */
  clipKinds: PoemClip['kind'][];
}

export const QUESTION_FORMATS: Record<QuestionType, QuestionFormat> = {
  lowerVerse: { choiceContent: 'lower', clipKinds: ['upper'] },
  deciding: { choiceContent: 'lower', clipKinds: ['deciding'] },
  listening: { choiceContent: 'lower', clipKinds: ['upper'] },
  upperVerse: { choiceContent: 'upper', clipKinds: ['lower'] },
  author: { choiceContent: 'author', clipKinds: ['upper', 'lower'] },
  meaning: { choiceContent: 'both', clipKinds: [] },
};

/** A single verse is shown as a card, and the other contents as a tile that grows with its text. */
export function isSingleVerse(content: ChoiceContent): content is Verse {
  return content === 'upper' || content === 'lower';
}
