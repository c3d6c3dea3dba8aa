import type { learn as english } from '../en/learn';
import type { Japanese } from '../japanese';

export const learn: Japanese<typeof english> = {
  step: '{{stepCount}}首中 {{stepNumber}}首目',
  cardNumber: '{{numeral}}番',
  upperReading: '上の句のよみ',
  decidingTip: '「{{syllables}}」で 取れますよ。',
  meaning: '歌の意味',
  flipHint: '札をめくります',
  flip: 'めくって 下の句へ',
  previous: 'まえの歌',
  next: 'つぎの歌へ',
  startLesson: 'レッスンを はじめる',
  openCourses: 'コースをえらぶ',
  allSeen: {
    title: 'ひととおり 学びました',
    message: 'にがてな歌から 練習しましょう。',
  },
  lockedPoems_other: 'のこりの{{count}}首は、購入でひらきます。',
  emptySet: 'まだ 歌がありません',
  deletedSet: '削除された セットです',
};
