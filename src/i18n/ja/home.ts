import type { home as english } from '../en/home';
import type { Japanese } from '../japanese';

export const home: Japanese<typeof english> = {
  newYearDecoration: 'お正月のかざり',
  greetings: {
    welcome: 'ようこそ！',
    newYear: 'あけまして おめでとう！',
    morning: 'おはようございます',
    daytime: 'こんにちは',
    evening: 'こんばんは',
  },
  suggestions: {
    review_other: 'まずは*{{count}}首*の 復習から はじめましょう。',
    continueLesson_other: 'レッスンの つづきが あと*{{count}}問* あります。',
    startCourse: 'コース{{courseNumber}}の *{{count}}首*から はじめましょう。',
    continueCourse_other: 'コース{{courseNumber}}の つぎの*{{count}}首*を おぼえましょう。',
    play: 'よくできました。\n*かるた*は いかが？',
    playOrPractice: '*かるた*や *練習*で 力を ためしましょう。',
  },
  actions: {
    review: '復習を はじめる',
    continueLesson: 'レッスンを つづける',
    startCourse: 'コース{{courseNumber}}を はじめる',
    continueCourse: 'つぎの歌を おぼえる',
    play: 'かるたをする',
    playOrPractice: 'かるたをする',
    practice: '練習する',
  },
  goal: {
    title: 'きょうの目標',
    label: 'きょうの目標：{{dailyGoal}}問中 {{answerCount}}問',
    prefix: 'あと',
    unit: '問',
    met: '達成！',
  },
  streak: {
    title: 'れんぞく',
    label_other: 'れんぞく {{count}}日',
    unit_other: '日',
    today: 'きょう',
    dayMet: '{{dayName}}：目標を達成',
    dayUnmet: '{{dayName}}：目標は未達成',
  },
  tiles: {
    learn: { title: 'おぼえる', subtitle: '5首ずつ すこしずつ' },
    karuta: { title: 'かるた', subtitle: 'ひとり・対戦・特訓' },
    group: { title: 'みんなで', subtitle: '坊主めくり・読み上げ' },
    library: { title: '歌の一覧', subtitle: '意味と作者を しらべる' },
  },
};
