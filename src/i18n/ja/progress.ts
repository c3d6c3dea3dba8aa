import type { progress as english } from '../en/progress';
import type { Japanese } from '../japanese';

export const progress: Japanese<typeof english> = {
  empty: { message: 'レッスンを すると、\nここに きろくが のこります。', action: 'コースをえらぶ' },
  titles: {
    label: '称号',
    heading: '称号',
    none: 'これから',
    next_other: '「{{title}}」まで あと{{count}}首',
    allEarned: 'すべての称号が そろいました',
    showAll: '称号の一覧：{{titleCount}}個のうち{{earnedCount}}個を獲得',
    earned: '獲得ずみ',
    remaining: 'あと{{poemCount}}首',
    captions: { memorized: '{{poemCount}}首', oneSyllable: '一字', longDeciding: '大山札' },
    requirements: {
      memorized: '{{poemCount}}首 おぼえる',
      oneSyllable: '一字決まりの{{poemCount}}首を おぼえる',
      longDeciding: '六字決まりの{{poemCount}}首を おぼえる',
    },
  },
  poems: {
    label: 'おぼえた歌',
    total: '/ {{poemCount}}首',
    hint: 'おぼえるほど、緑が こくなります。',
  },
  calendar: {
    month: '{{year}}年{{monthName}}',
    day: '{{monthName}}{{dayNumber}}日',
    previousMonth: 'まえの月',
    nextMonth: 'つぎの月',
    streakUnit: '日れんぞく',
    streak_other: '{{count}}日れんぞく',
    today: 'きょう',
    statuses: { goalMet: '目標達成', studied: '学習した日' },
    hint: 'この月のきろくは ありません。\n目標を達成した日に、梅が さきます。',
  },
};
