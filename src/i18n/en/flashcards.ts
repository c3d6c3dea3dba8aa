export const flashcards = {} as const;
