import type { Title } from '../../domain/study/titles';

/** The titles for a number of memorized poems share their messages. */
export function getTitleKind(title: Title) {
  return title.decidingLength === null ? 'memorized' : title.id;
}
