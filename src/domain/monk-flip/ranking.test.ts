import { rankPlayers } from './ranking';

test('the largest hand ranks first', () => {
  expect(rankPlayers([{ handCount: 3 }, { handCount: 40 }])).toEqual([
    { handCount: 40, rank: 1, isTied: false },
    { handCount: 3, rank: 2, isTied: false },
  ]);
});

test.each([
  { handCounts: [27, 19, 27], expectedRanks: [1, 1, 3] },
  { handCounts: [5, 9, 5, 0], expectedRanks: [1, 2, 2, 4] },
  { handCounts: [0, 0, 0], expectedRanks: [1, 1, 1] },
])('ties in $handCounts share a rank', ({ handCounts, expectedRanks }) => {
  const ranking = rankPlayers(handCounts.map((handCount) => ({ handCount })));
  expect(ranking.map(({ rank }) => rank)).toEqual(expectedRanks);
});
