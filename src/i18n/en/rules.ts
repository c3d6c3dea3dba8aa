export const rules = {
  title: 'Rules Guide',
  games: {
    'monk-flip': { title: 'Monk-flip', summary: 'Pure luck' },
    scattered: { title: 'Scattered play', summary: 'Free-for-all' },
    'two-team': { title: 'Two-team play', summary: 'In teams' },
  },
  playMonkFlip: 'Play monk-flip',
  returnToGame: 'Back to the game',
  openReciter: 'Set up the reciter',
  cards: {
    title: 'Each poem has two cards',
    body: 'The app reads the picture cards aloud, so you need only the cards without a picture.',
    readingCard: { title: 'Reading card', body: 'The poet and the whole poem' },
    takingCard: { title: 'Taking card', body: 'Only the second half, the lower verse' },
  },
  monkFlip: {
    flip: {
      title: 'Take turns flipping a card',
      body: 'The 100 picture cards lie face down in a deck. You need not read or know the poems.',
      diagram: 'Four players sit around the deck and the pile.',
    },
    move: {
      title: 'The picture moves the cards',
      body: 'The “pile” is the heap of cards in the middle.',
    },
    win: {
      title: 'The most cards wins',
      body: 'Count when the deck is empty. Cards left on the pile belong to no one.',
    },
    nobleman: {
      title: 'Keep the card',
      body: 'A man in a black hat',
      diagram: 'A nobleman card moves to the player.',
    },
    princess: {
      title: 'Take the whole pile too',
      body: 'A woman with long hair',
      diagram: 'The pile moves to the player.',
    },
    monk: {
      title: 'Put all your cards on the pile',
      body: 'A man with a shaved head or a hood',
      diagram: 'The player’s cards move to the pile.',
    },
    empressNote:
      'Empress Jito is both a princess and an emperor. Without his rule, Semimaru is an ordinary monk.',
  },
  scattered: {
    arrange: {
      title: 'Scatter the taking cards',
      body: 'Spread all 100 face up, in any direction, and sit around them.',
      diagram: 'Four players sit around scattered cards and listen to a reader.',
    },
    take: {
      title: 'Take the card of the poem you hear',
      body: 'Look for the second half of the poem. The first to touch the card keeps it. It is fine to wait until you hear that half.',
    },
    win: { title: 'The most cards wins', body: 'Count when all 100 poems have been read.' },
  },
  twoTeam: {
    arrange: {
      title: 'Form two teams',
      body: 'Each team lays out 50 taking cards in three rows, facing itself.',
      diagram: 'Two teams face each other, each behind three rows of cards.',
    },
    take: {
      title: 'Take the card of the poem you hear',
      body: 'Look for the second half of the poem on both sides. The first to touch the card takes it.',
    },
    send: {
      title: 'Send a card across',
      body: 'If you take a card from the other side, give that team one of yours. If you touch a wrong card, they give you one.',
      diagram: 'A player sends one card to the other team’s side.',
    },
    win: {
      title: 'Clear your side to win',
      body: 'The first team with no cards in front of it wins.',
    },
  },
} as const;
