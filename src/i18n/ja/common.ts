import type { common as english } from '../en/common';
import type { Japanese } from '../japanese';

export const common: Japanese<typeof english> = {
  appName: '百人一首',
  back: 'もどる',
  close: 'とじる',
  cancel: 'キャンセル',
  pause: '一時停止',
  paused: 'ひと休み',
  retry: 'もういちど ためす',
  goHome: 'ホームへ',
  secondsUnit: '秒',
  locked: '購入でひらきます',
  reportCardError: 'この札の 誤りを報告',
  sendFeedback: 'ご意見・不具合を送る',
  tabs: {
    home: 'ホーム',
    courses: 'コース',
    library: '歌の一覧',
    progress: 'きろく',
    settings: '設定',
  },
  notFound: { title: 'ページが 見つかりません', message: 'リンクを おたしかめください。' },
};
