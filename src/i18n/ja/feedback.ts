import type { feedback as english } from '../en/feedback';
import type { Japanese } from '../japanese';

export const feedback: Japanese<typeof english> = {
  title: 'ご意見・ご報告',
  kindLabel: '内容の種類',
  kinds: { cardError: '札の誤り', bug: '不具合', request: 'ご要望' },
  topicsTitle: '気になったところ',
  optional: 'えらばなくても送れます',
  topics: {
    poemText: '歌の文字',
    reading: 'よみがな',
    recitation: '読み上げ',
    decidingSyllables: '決まり字',
    commentary: '意味・解説',
    author: '作者・絵',
  },
  hints: {
    bug: '何がおきたか、\nおしえてください。',
    request: 'ほしい機能などを、\nきかせてください。',
  },
  details: 'くわしく',
  counter: '{{characterCount}} / {{maxCount}}',
  examples: {
    cardError: '例：よみがなが、手もとの本とちがいます。',
    bug: '例：対戦のとちゅうで、音が止まりました。',
    request: '例：もっとゆっくり読んでほしいです。',
  },
  errors: {
    blank: '内容を ひとこと 書いてください。',
    tooLong: '長すぎて 送れません。{{maxCount}}文字までに してください。',
  },
  attachments: {
    card: '歌の番号と アプリの バージョンを そえます。\n学習のきろくは 送りません。',
    general: 'アプリの バージョンを そえます。\n学習のきろくは 送りません。',
  },
  hideKeyboard: 'キーボードをとじる',
  sendByMail: 'メールアプリで 送る',
  sendFromApp: 'アプリから 送る',
  backToMessage: '文章にもどる',
  keepWriting: 'つづきを書く',
  discard: '消してとじる',
  done: '完了',
  steps: {
    confirmingDiscard: {
      title: '文章を 消しますか？',
      message: 'とじると、書いた文章は 消えます。',
    },
    opened: {
      title: 'メールを つくりました',
      message: 'メールアプリで 送信すると、完了です。\nありがとうございます。',
    },
    copied: {
      title: 'コピーしました',
      message:
        'メールアプリを ひらけないため、\n文章を コピーしました。\n{{supportEmail}} あてに 送るか、このアプリから 送ってください。',
    },
    copyFailed: { title: 'メールを ひらけません', message: 'このアプリから、そのまま送れます。' },
    unreachable: {
      title: '送れませんでした',
      message: '文章は のこっています。\n通信のようすを たしかめてください。',
    },
    rateLimited: {
      title: 'つづけて 送れません',
      message: '文章は のこっています。\nしばらくしてから おためしください。',
    },
    sent: { title: '送りました', message: 'ありがとうございます。\nアプリの改善に 役立てます。' },
  },
};
