import type { unlock as english } from '../en/unlock';
import type { Japanese } from '../japanese';

export const unlock: Japanese<typeof english> = {
  offer: { title: '百首すべてを、この手に。', subtitle: 'いちどの購入で、ずっとつかえます' },
  owned: { title: '百首すべて ひらきました', subtitle: 'ご購入 ありがとうございます' },
  benefits: {
    poems: { title: '21〜100番の 学習とかるた', subtitle: 'のこり80首が ひらきます' },
    courses: { title: '決まり字・季節のコース', subtitle: '一字決まり、秋、恋、月など' },
    master: { title: '歌の名人と対戦', subtitle: 'いちばん手ごわい相手です' },
    reciter: { title: '読み上げが 何回でも', subtitle: '1日1回の制限が なくなります' },
  },
  terms: { oneTime: '買い切り', noSubscription: '月額料金なし', noAdvertising: '広告なし' },
  loadingPrice: '価格を確認中',
  buy: '{{price}} で購入する',
  restore: '購入を復元する',
  restoring: '購入を復元しています',
  continue: 'つづける',
  staysUnlocked: '購入ずみの内容は、そのまま つかえます。',
  notices: {
    owned: { title: '購入を 復元しました', message: 'すべての内容を つかえます。' },
    pending: {
      title: '承認・お支払い待ちです',
      message: 'おわると、自動でひらきます。\nこの画面は とじてもかまいません。',
    },
    nothingToRestore: {
      title: '復元できる購入が ありません',
      message: '購入したときと 同じアカウントか、\nストアで たしかめてください。',
    },
    unreachable: {
      title: 'ストアに つながりません',
      message: '通信のようすを たしかめてください。\n二重に 請求されることは ありません。',
    },
    unavailable: {
      title: 'いまは 購入できません',
      message: '端末の購入制限と、ストアへの\nサインインを たしかめてください。',
    },
    rejected: {
      title: '購入できませんでした',
      message: 'お支払い方法を たしかめてください。\nお支払いずみなら、購入を復元できます。',
    },
    saveFailed: {
      title: '購入を 保存できませんでした',
      message: '端末の空き容量を ふやしてください。\n二重に 請求されることは ありません。',
    },
  },
};
