import type { courses as english } from '../en/courses';
import type { Japanese } from '../japanese';

export const courses: Japanese<typeof english> = {
  range: '{{first}}〜{{last}}番',
  shortRange: '{{first}}〜{{last}}番',
  fraction: '{{memorizedCount}} / {{poemCount}}首',
  learningCount: '{{learningCount}}首',
  memorized: 'おぼえた歌 {{poemCount}}首中 {{memorizedCount}}首',
  memorizedAndLocked:
    'おぼえた歌 {{poemCount}}首中 {{memorizedCount}}首\n{{lockedCount}}首は 購入でひらきます',
  learnNext_other: 'つぎの{{count}}首を おぼえる',
  practice: 'コースを練習する',
  review: {
    title: '復習',
    due_other: 'きょうは {{count}}首 あります',
    noneDue: 'きょうは ありません',
  },
  createHint: 'テストの範囲や すきな歌で',
  sections: {
    syllable: { title: '決まり字でおぼえる', note: 'はやく取りたい人に' },
    theme: { title: '季節・テーマでおぼえる', note: '味わいたい人に' },
    color: { title: '色べつでおぼえる', note: '各20首' },
  },
  colorLimit: 'いまは 1〜{{freeCount}}番の歌を 学べます。\nのこりは、購入でひらきます。',
};
