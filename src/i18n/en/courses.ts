export const courses = {
  range: 'Nos. {{first}}–{{last}}',
  shortRange: '{{first}}–{{last}}',
  fraction: '{{memorizedCount}} / {{poemCount}}',
  learningCount: '{{learningCount}}',
  memorized: '{{memorizedCount}} of {{poemCount}} memorized',
  memorizedAndLocked: '{{memorizedCount}} of {{poemCount}} memorized, {{lockedCount}} locked',
  learnNext_one: 'Learn the last poem',
  learnNext_other: 'Learn the next {{count}} poems',
  practice: 'Practice this course',
  review: {
    title: 'Review',
    due_one: '{{count}} poem is due today',
    due_other: '{{count}} poems are due today',
    noneDue: 'No poems are due',
  },
  createHint: 'For a test range or your favorites',
  sections: {
    syllable: { title: 'By deciding syllables', note: 'To take cards faster' },
    theme: { title: 'By season and theme', note: 'To enjoy the poems' },
    color: { title: 'By color group', note: '20 poems each' },
  },
  colorLimit: 'Poems 1–{{freeCount}} are free to learn. Unlock the rest with one purchase.',
} as const;
