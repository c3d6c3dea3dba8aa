import type { PoemClip } from '../../../domain/clip';
import type { QuestionType } from '../../../domain/lesson/lesson';
import type { Poem } from '../../../domain/poem';
import type { Verse, VerseSelection } from '../../../domain/poem-text/phrases';
import type { VerseAudio } from '../use-verse-audio';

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

export interface PromptProps {
  poem: Poem;
  type: QuestionType;
  /** Null until the question is answered. */
  isCorrect: boolean | null;
  audio: VerseAudio;
}

/** Returns the verse that the prompt prints, or null while its text would reveal the answer. */
export function getPrintedVerse({ type, isCorrect }: PromptProps): VerseSelection | null {
  if (type === 'meaning') return null;
  if (type === 'author') return 'both';
  if (type === 'upperVerse') return 'lower';
  return type === 'lowerVerse' || isCorrect !== null ? 'upper' : null;
}
