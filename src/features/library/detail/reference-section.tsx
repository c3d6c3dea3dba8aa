import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoemReference } from '../../../content/references';
import type { Poem } from '../../../domain/poem';
import { getSpacedAuthorName } from '../../../domain/poem-text/author-name';
import { useLanguage } from '../../../i18n/use-language';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { Divider } from '../../../ui/surfaces/panel';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { DetailHeading } from './detail-heading';

export const REFERENCE_SECTION_NAMES = ['translation', 'commentary', 'glosses', 'author'] as const;
export type ReferenceSectionName = (typeof REFERENCE_SECTION_NAMES)[number];

interface ReferenceProps {
  name: ReferenceSectionName;
  poem: Poem;
}

export function ReferenceText({ name, poem }: ReferenceProps) {
  const language = useLanguage();
  const reference = getPoemReference(poem.number, language);

  switch (name) {
    case 'translation':
    case 'commentary':
      return <Text>{reference[name]}</Text>;
    case 'glosses':
      return reference.glosses.map(({ word, meaning }) => (
        <View key={word} style={styles.gloss}>
          <Text variant="heading" size={16} color="secondary" accessibilityLanguage="ja-JP">
            {word}
          </Text>
          <Text size={15}>{meaning}</Text>
        </View>
      ));
    case 'author':
      return (
        <>
          <View style={styles.author}>
            <PoetAvatar poem={poem} size={48} />
            <View style={styles.authorNames}>
              <PhraseText variant="heading" size={17} accessibilityLanguage="ja-JP">
                {getSpacedAuthorName(poem, 'kanji')}
              </PhraseText>
              <PhraseText variant="caption" color="textSecondary">
                {language === 'ja' ? getSpacedAuthorName(poem, 'kana') : poem.authorEnglish}
              </PhraseText>
            </View>
          </View>
          <Text>{reference.authorProfile}</Text>
        </>
      );
  }
}

export const ReferenceSection = memo(function ReferenceSection({ name, poem }: ReferenceProps) {
  const { t } = useTranslation('poemDetail');
  return (
    <View style={styles.section}>
      <DetailHeading title={t(`sections.${name}`)} />
      <Divider />
      <ReferenceText name={name} poem={poem} />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: 6, paddingHorizontal: spacing.xxs },
  gloss: { paddingBottom: spacing.xxs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authorNames: { flex: 1 },
});
