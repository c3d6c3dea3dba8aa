import type { group as english } from '../en/group';
import type { Japanese } from '../japanese';

export const group: Japanese<typeof english> = {
  title: 'みんなで',
  monkFlip: { tag: '1〜6人', description: '絵だけで勝負。この1台で あそべます' },
  reciter: {
    title: '読み上げ',
    tag: '1日1回 無料',
    description: 'お手もちの札で。読み手は おまかせ',
  },
  rulesNote: 'はじめての人に',
};
