import type { settings as english } from '../en/settings';
import type { Japanese } from '../japanese';

export const settings: Japanese<typeof english> = {
  sections: { study: '学習', display: '表示', sound: '音', purchase: '購入', support: 'サポート' },
  dailyGoal: {
    title: '1日の目標',
    subtitle: 'レッスンと復習で こたえる数',
    option: '{{answerCount}}問',
  },
  seasonalDecor: { title: 'お正月かざり', subtitle: '12月15日〜1月15日の ホーム' },
  noVoicingMarks: { title: '取り札を 濁点なしにする', subtitle: 'かぐやま → かくやま' },
  textSize: {
    title: '文字の大きさ',
    standard: '標準',
    large: '大きい',
    largest: '特大',
    sample: '見本',
  },
  language: { title: '言語 / Language', system: '自動', ja: '日本語', en: 'English' },
  voice: { title: '読み上げの声', subtitle: 'オフにすると、きく問題は 出ません' },
  purchase: {
    unlock: '百首すべてを ひらく',
    oneTime: '買い切り',
    unlocked: '百首すべて ひらいています',
    thanks: 'ご購入 ありがとうございます',
    restore: '購入を復元する',
  },
  privacyPolicy: 'プライバシー ポリシー',
  legalNotice: '特定商取引法に 基づく表記',
  linkFailure: 'ページを ひらけませんでした。アドレスは {{url}} です。',
  privacyNote: '学習のきろくは、この端末にだけ\n保存されます。広告は ありません。',
  about: {
    title: 'アプリについて',
    link: 'このアプリと 出典について',
    version: 'バージョン {{version}}',
    records: {
      title: '学習のきろく',
      body: 'きろくは、この端末にだけ保存されます。外部への送信も、クラウドへのバックアップもしません。アプリを削除すると、きろくも消えます。',
    },
    voice: { title: '読み上げの声', body: '読み上げは合成音声です。\n読手の録音ではありません。' },
    commentary: {
      title: '現代語訳と解説',
      body: '現代語訳、解説、ことばの意味、作者の紹介は、AI（言語モデル）が書いたものです。誤りを見つけたら、歌のページからお知らせください。',
    },
  },
  credits: {
    title: '出典とライセンス',
    poems: { title: '歌', body: '小倉百人一首。本文はパブリックドメインです。' },
    voice: { title: '音声', note: '声の高さ、タイミング、音色を変更しています。' },
    fonts: { title: '書体' },
    icons: { title: 'アイコン' },
  },
};
