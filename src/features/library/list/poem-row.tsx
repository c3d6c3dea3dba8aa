import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getPoemReference } from '../../../content/references';
import type { Poem, Season, Theme } from '../../../domain/poem';
import { getSpacedAuthorName, getSpokenAuthorName } from '../../../domain/poem-text/author-name';
import { getLevel, MAX_LEVEL, type PoemProgress } from '../../../domain/study/progress';
import { useLanguage } from '../../../i18n/use-language';
import { Decoration } from '../../../ui/art/decoration';
import { Icon } from '../../../ui/controls/icon';
import { Touchable } from '../../../ui/controls/touchable';
import { LevelDots } from '../../../ui/indicators/level-dots';
import { PoemLines } from '../../../ui/poem/poem-lines';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { Romanization } from '../../../ui/poem/romanization';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Text } from '../../../ui/text/text';
import { colors, spacing } from '../../../ui/theme';

const NumberAffix = memo(function NumberAffix() {
  const { t } = useTranslation('library');
  return (
    <Text variant="heading" size={12} color="secondary">
      {t('numberAffix')}
    </Text>
  );
});

const MotifLabel = memo(function MotifLabel({ motif }: { motif: Season | Theme }) {
  const { t } = useTranslation('poem');
  return (
    <View style={styles.iconLabel}>
      <Decoration name={`motif-${motif}`} width={16} />
      <Text variant="micro" color="textSecondary">
        {t(`themes.${motif}`)}
      </Text>
    </View>
  );
});

const LevelIndicator = memo(function LevelIndicator({ level }: { level: number }) {
  const { t } = useTranslation('poem');
  if (level < MAX_LEVEL) return <LevelDots level={level} />;
  return (
    <>
      <Icon glyph={SealCheckIcon} color="success" size={18} isFilled />
      <Text variant="label" size={13} color="success">
        {t('statuses.memorized')}
      </Text>
    </>
  );
});

interface PoemRowProps {
  poem: Poem;
  progress: PoemProgress | undefined;
  showsTranslation: boolean;
  isSelected: boolean;
  onOpenPoem: (poemNumber: number) => void;
}

/** Has no state and no keys that depend on the poem, so that recycling only updates its views. */
export const PoemRow = memo(function PoemRow({
  poem,
  progress,
  showsTranslation,
  isSelected,
  onOpenPoem,
}: PoemRowProps) {
  const { t } = useTranslation(['library', 'poem']);
  const language = useLanguage();
  const isEnglish = language === 'en';
  const motif = poem.seasons[0] ?? poem.themes[0];
  const label = t('rowLabel', {
    poemNumber: poem.number,
    author: getSpokenAuthorName(poem, language),
    reading: isEnglish ? poem.romanization : poem.modernReading,
    studyState: progress ? t('poem:level', { level: progress.level }) : t('poem:statuses.new'),
  });

  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => {
        Keyboard.dismiss();
        onOpenPoem(poem.number);
      }}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.header}>
        <PoetAvatar poem={poem} size={40} />
        <View style={styles.headerTexts}>
          <Text variant="heading" size={19} color="secondary">
            {isEnglish && <NumberAffix />}
            {poem.number}
            {!isEnglish && <NumberAffix />}
          </Text>
          <PhraseText variant="label" color="textSecondary">
            {isEnglish ? poem.authorEnglish : getSpacedAuthorName(poem, 'kanji')}
          </PhraseText>
          <View aria-hidden style={[styles.indicators, isEnglish && styles.fullLine]}>
            {motif && <MotifLabel motif={motif} />}
            <View style={[styles.iconLabel, styles.level]}>
              <LevelIndicator level={getLevel(progress)} />
            </View>
          </View>
        </View>
      </View>
      <PoemLines poem={poem} accessible={false} />
      {showsTranslation ? (
        <Text variant="caption" color="textSecondary">
          {getPoemReference(poem.number, 'en').translation}
        </Text>
      ) : (
        <Romanization poem={poem} verse="both" />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selectedRow: {
    backgroundColor: colors.secondaryMuted,
    boxShadow: `inset 4px 0 0 ${colors.secondary}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headerTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  indicators: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
  fullLine: { width: '100%' },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  level: { minHeight: spacing.lg, marginLeft: 'auto' },
});
