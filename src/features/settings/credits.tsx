import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { TitledPanel } from './titled-panel';
import { WebLinkRow } from './web-link-row';

// Copyright notices and license names are not translated.
const VOICE_NOTICE =
  'HTS voice tohoku-f01-neutral. Copyright 2015 Intelligent Communication Network (Ito-Nose) Laboratory, Tohoku University.';
const FONT_NOTICES = [
  'Shippori Mincho. Copyright 2021 The Shippori Mincho Project Authors.',
  'Zen Maru Gothic. Copyright 2021 The Zen Maru Gothic Project Authors.',
];
const ICON_NOTICE = 'Phosphor Icons, from phosphor-react-native. Copyright 2020 Dustin Do.';

const CC_BY_LICENSE = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const OPEN_FONT_LICENSE = {
  name: 'SIL Open Font License 1.1',
  url: 'https://openfontlicense.org/',
};
const MIT_LICENSE = { name: 'MIT License', url: 'https://opensource.org/license/mit' };

interface CreditProps {
  title: string;
  paragraphs: string[];
  license?: { name: string; url: string };
}

function Credit({ title, paragraphs, license }: CreditProps) {
  return (
    <View style={[styles.credit, !license && styles.withoutLicense]}>
      <Text role="heading" variant="label" color="accentText">
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" size={14}>
          {paragraph}
        </Text>
      ))}
      {license && <WebLinkRow title={license.name} subtitle={license.url} url={license.url} />}
    </View>
  );
}

export function Credits() {
  const { t } = useTranslation('settings');
  return (
    <TitledPanel title={t('credits.title')}>
      <Credit title={t('credits.poems.title')} paragraphs={[t('credits.poems.body')]} />
      <Credit
        title={t('credits.voice.title')}
        paragraphs={[VOICE_NOTICE, t('credits.voice.note')]}
        license={CC_BY_LICENSE}
      />
      <Credit
        title={t('credits.fonts.title')}
        paragraphs={FONT_NOTICES}
        license={OPEN_FONT_LICENSE}
      />
      <Credit title={t('credits.icons.title')} paragraphs={[ICON_NOTICE]} license={MIT_LICENSE} />
    </TitledPanel>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 2, paddingTop: spacing.sm },
  withoutLicense: { paddingBottom: spacing.sm },
});
