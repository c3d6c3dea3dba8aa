import type { flashcards as english } from '../en/flashcards';
import type { Japanese } from '../japanese';

export const flashcards: Japanese<typeof english> = {};
