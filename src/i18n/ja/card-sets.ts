import type { cardSets as english } from '../en/card-sets';
import type { Japanese } from '../japanese';

export const cardSets: Japanese<typeof english> = {
  create: 'セットをつくる',
  edit: '{{name}}を編集する',
  countUnit_other: '首',
  picker: {
    source: 'セットの種類',
    presets: 'セットからえらぶ',
    customSets: 'じぶんのセット',
    sections: { numbered: 'コース', color: '色べつの札', syllable: '決まり字の長さ' },
    range: '{{first}}〜{{last}}',
    availableCount: '{{availableCount}}/{{poemCount}}首',
    confirm: 'この札にする',
    noCustomSets: 'セットは まだありません',
    customHint: 'テストの範囲や すきな歌をあつめて、\n学習・かるた・読み上げにつかえます。',
    customUses: 'つくったセットは、\nコースでも 学べます。',
    partlyLocked: 'いまは 1〜{{freeCount}}番の札で あそべます。\nのこりは、購入でひらきます。',
    tooFewFree:
      'かるたには {{minCount}}首以上が必要です。\nいまつかえるのは 1〜{{freeCount}}番です。',
    tooFew: 'かるたには {{minCount}}首以上が必要です。',
    empty: 'このセットには 歌がありません。編集するか、ほかのセットをえらんでください。',
    noneMissed: 'にがてな歌は まだありません。\nほかのセットをえらんでください。',
  },
  editor: {
    newTitle: 'あたらしいセット',
    editTitle: 'セットの編集',
    name: '名前',
    defaultName: 'セット{{setNumber}}',
    numbers: '番号',
    numbersExample: '例：1〜15、20',
    dragHint: '横になぞって えらべます',
    selectAll: 'すべて',
    clear: 'クリア',
    selected: 'えらんだ札',
    save: '保存する',
    delete: 'このセットを削除する',
    partlyLocked:
      '学習とかるたで つかえるのは 1〜{{freeCount}}番です。\n読み上げは すべてつかえます。',
    errors: {
      nameTooLong: '{{maxLength}}文字以内で 入力してください。',
      empty: '歌を 1首以上えらんでください。',
      notNumber: '「{{part}}」が読みとれません。1〜15 のように入力してください。',
      outOfRange: '「{{part}}」は つかえません。番号は 1〜100 です。',
      descending: '「{{part}}」は 小さい番号を先にしてください。',
    },
  },
  discard: {
    title: '保存せずに もどりますか？',
    message: '変更した内容は 消えます。',
    confirm: '保存せずにもどる',
    cancel: '編集をつづける',
  },
  delete: {
    title: 'セットを 削除しますか？',
    message: '歌の学習のきろくは のこります。',
    confirm: '削除する',
    cancel: 'セットをのこす',
  },
};
