export const settings = {
  sections: {
    study: 'Study',
    display: 'Display',
    sound: 'Sound',
    purchase: 'Purchase',
    support: 'Support',
  },
  dailyGoal: {
    title: 'Daily goal',
    subtitle: 'Answers in lessons and reviews',
    option: '{{answerCount}}',
  },
  seasonalDecor: {
    title: 'Seasonal decoration',
    subtitle: 'On Home from December\u00A015 to January\u00A015',
  },
  noVoicingMarks: {
    title: 'No voicing marks on taking cards',
    subtitle: 'かぐやま → かくやま',
  },
  textSize: {
    title: 'Text size',
    standard: 'Normal',
    large: 'Large',
    largest: 'Largest',
    sample: 'Sample',
  },
  language: { title: 'Language / 言語', system: 'Device', ja: '日本語', en: 'English' },
  voice: { title: 'Recitation voice', subtitle: 'When off, there are no listening questions' },
  purchase: {
    unlock: 'Unlock all 100 poems',
    oneTime: 'One-time purchase',
    unlocked: 'All 100 poems are unlocked',
    thanks: 'Thank you for your purchase',
    restore: 'Restore purchase',
  },
  privacyPolicy: 'Privacy policy',
  legalNotice: 'Legal notice',
  linkFailure: 'The page could not be opened. Its address is {{url}}',
  privacyNote: 'Your study records exist on this device only. There is no advertising.',
  about: {
    title: 'About',
    link: 'About and credits',
    version: 'Version {{version}}',
    records: {
      title: 'Your records',
      body: 'Study records exist on this device only. They are never sent out or backed up to the cloud, so deleting the app deletes them.',
    },
    voice: {
      title: 'The voice',
      body: 'The recitation is a synthesized voice, not a recording of a reader.',
    },
    commentary: {
      title: 'Translations and commentary',
      body: 'The translations, commentary, word glosses and author profiles are model-written: an AI language model wrote them. If you find a mistake, please report it from the poem’s page.',
    },
  },
  credits: {
    title: 'Credits',
    poems: {
      title: 'Poems',
      body: 'The Ogura Hyakunin Isshu. The texts are in the public domain.',
    },
    voice: { title: 'Voice', note: 'Its pitch, timing and timbre were modified.' },
    fonts: { title: 'Fonts' },
    icons: { title: 'Icons' },
  },
} as const;
