export const rules = {
  title: 'Rules Guide',
  games: {
    'monk-flip': { title: 'Monk-Flip', summary: 'Pure luck' },
    scattered: { title: 'Scattered play', summary: 'Free-for-all' },
    'two-team': { title: 'Two-team play', summary: 'In teams' },
  },
  playMonkFlip: 'Play Monk-Flip',
  returnToGame: 'Back to the game',
  openReciter: 'Set up the reciter',
  cards: {
    title: 'Each poem has two cards',
    body: 'The app recites the reading cards, so you need only the taking cards.',
    // U+2060 keeps each Japanese word on one line.
    spelling:
      'Taking cards use the old spelling, without voicing marks: き\u2060ょ\u2060う (kyo) is printed け\u2060ふ.',
    readingCard: { title: 'Reading card', body: 'The poet and the whole poem' },
    takingCard: { title: 'Taking card', body: 'Only the second half, the lower verse' },
  },
  monkFlip: {
    flip: {
      title: 'Take turns flipping a card',
      body: 'The app holds all 100 reading cards, face down in a deck. You need not read or know the poems.',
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
      'Empress Jito counts as both a princess and an emperor. Without his rule, Semimaru is an ordinary monk.',
  },
  scattered: {
    arrange: {
      title: 'Scatter the taking cards',
      body: 'Spread all 100 face up, in any direction, and sit around them.',
      diagram: 'Four players sit around scattered cards and listen to a reader.',
    },
    take: {
      title: 'Take the card of the poem you hear',
      body: 'The reading starts with the first half (the upper verse), which is not on your cards. Wait for the second half or, if you know the poem, take its card at once. The first to touch it keeps it.',
    },
    fault: {
      title: 'A wrong card is a fault',
      body: 'If you touch a wrong card, sit out the next poem.',
    },
    win: { title: 'The most cards wins', body: 'Count when all 100 poems have been read.' },
  },
  twoTeam: {
    arrange: {
      title: 'Form two teams',
      body: 'Each team lays out 50 taking cards in three rows, turned toward its own side.',
      diagram: 'Two teams face each other, each behind three rows of cards.',
    },
    take: {
      title: 'Take the card of the poem you hear',
      body: 'The reading starts with the first half (the upper verse), which is not on your cards. Look for the second half on both sides, at once if you know the poem. The first to touch the card takes it.',
    },
    send: {
      title: 'Send a card across',
      body: 'If you take a card from the other side, give that team one of yours. If you touch a wrong card (a fault), they give you one.',
      diagram: 'A player sends one card to the other team’s side.',
    },
    win: {
      title: 'Clear your side to win',
      body: 'The first team with no cards in front of it wins.',
    },
  },
} as const;
