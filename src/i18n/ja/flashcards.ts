import type { flashcards as english } from '../en/flashcards';
import type { Japanese } from '../japanese';

export const flashcards: Japanese<typeof english> = {
  title: '札流し',
  bestTime: '自己ベスト',
  noBestTime: 'まだなし',
  bestTimeRule: 'すべて言えたとき',
  setup: {
    headline: '見て、すぐ言う',
    description: 'めくりおわるまでの\nタイムをはかります',
    steps: {
      look: '取り札を見ます。',
      recall: '決まり字を 言います。',
      check: 'めくって、こたえを たしかめます。',
    },
    emptySet: '札がありません。\nほかのセットを えらんでください。',
    lockedSet: 'このセットの札は、購入でひらきます。ほかの札をえらぶこともできます。',
    lockedCards_other: 'のこりの{{count}}枚は、購入でひらきます。',
    start: '札流しをはじめる',
  },
  play: {
    instruction: '決まり字を言って、めくります',
    previousCard: 'まえの札',
    answerPlaceholder: 'ここに こたえが出ます',
    announcement: 'こたえは、{{answer}}。つぎの札、{{cardText}}',
    missed: 'わからない',
    recalled: '言えた',
  },
  pause: {
    message: 'タイマーは 止まっています。',
    resume: '札流しをつづける',
    quit: '札流しをやめる',
  },
  quit: {
    title: '札流しを やめますか',
    message: 'ここまでのタイムは のこりません。',
    confirm: 'きろくせずに やめる',
  },
  results: {
    newBest: '自己ベスト更新',
    allRecalled: 'すべて言えました',
    finished: 'おつかれさまでした',
    recalledCount: '{{cardCount}}枚中 {{recalledCount}}枚',
    summary: '{{cardCount}}枚中 {{recalledCount}}枚、{{seconds}}秒',
    totalUnit: '秒',
    average: '1枚あたり',
    missedCards: 'わからなかった札',
    slowestCards: '時間がかかった札',
    retryMissed_other: 'にがてな{{count}}枚を練習',
    playAgain: 'もういちど',
    playFullSet: 'ぜんぶの札で',
    done: 'おわる',
  },
};
