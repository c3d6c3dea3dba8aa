/** Android selects a custom font by family name, so each weight is its own family. */
export const fonts = {
  mincho: 'ShipporiMincho-SemiBold',
  minchoBold: 'ShipporiMincho-ExtraBold',
  gothic: 'ZenMaruGothic-Medium',
  gothicBold: 'ZenMaruGothic-Bold',
} as const;

export type FontName = keyof typeof fonts;

export const FONT_FILES = {
  [fonts.mincho]: require('../../../assets/fonts/ShipporiMincho-SemiBold.ttf'),
  [fonts.minchoBold]: require('../../../assets/fonts/ShipporiMincho-ExtraBold.ttf'),
  [fonts.gothic]: require('../../../assets/fonts/ZenMaruGothic-Medium.ttf'),
  [fonts.gothicBold]: require('../../../assets/fonts/ZenMaruGothic-Bold.ttf'),
};
