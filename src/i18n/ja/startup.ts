import type { startup as english } from '../en/startup';
import type { Japanese } from '../japanese';

export const startup: Japanese<typeof english> = {
  corrupt: {
    title: 'きろくを 読みこめません',
    message:
      'こわれたファイルは、この端末にのこします。あたらしいきろくで はじめられます。購入は、設定から復元できます。',
    action: 'はじめからやりなおす',
  },
  newerSchema: {
    title: 'アプリを 更新してください',
    message: 'あたらしいバージョンで 保存された きろくです。更新すると、そのまま ひらけます。',
    action: 'もういちど ためす',
  },
  unavailable: {
    title: 'きろくを ひらけませんでした',
    message: '端末の空き容量を たしかめて、もういちど おためしください。',
    action: 'もういちど ためす',
  },
  crash: {
    title: '問題が おきました',
    message: '保存したきろくは、のこっています。',
    action: '再起動する',
  },
  writeFailure: {
    title: '保存できませんでした',
    message:
      'きろくは かわっていません。端末の空き容量を たしかめて、もういちど おためしください。',
  },
};
