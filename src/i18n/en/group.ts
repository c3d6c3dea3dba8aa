export const group = {
  title: 'Group Play',
  monkFlip: { tag: '1–6 players', description: 'A game of pictures, on this one device' },
  reciter: {
    title: 'Reciter',
    tag: 'Free once a day',
    description: 'Reads aloud while you play with your own cards',
  },
  rulesNote: 'For first-timers',
} as const;
