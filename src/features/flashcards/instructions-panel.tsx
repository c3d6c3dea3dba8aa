import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { useSettings } from '../../hooks/use-settings';
import { Tatami } from '../../ui/art/tatami';
import { TakingCard } from '../../ui/cards/taking-card';
import { Icon } from '../../ui/controls/icon';
import { useLayout } from '../../ui/layout/use-layout';
import { Panel, panelSurface } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { radii, spacing } from '../../ui/theme';
import { PoemOpening } from './poem-opening';

const EXAMPLE_POEM = getPoem(17);
/** A fraction of the window's height. */
const WIDE_CARD_WIDTH_RATIO = 0.18;
const STEP_NAMES = ['look', 'recall', 'check'] as const;

export function InstructionsPanel() {
  const { t } = useTranslation('flashcards');
  const [{ noVoicingMarks }] = useSettings();
  const { height, isWide, isNarrowForText } = useLayout();
  return (
    <Panel>
      <Tatami style={[styles.example, isNarrowForText && styles.stackedExample]}>
        <TakingCard
          poem={EXAMPLE_POEM}
          width={isWide ? height * WIDE_CARD_WIDTH_RATIO : 80}
          noVoicingMarks={noVoicingMarks}
        />
        <View aria-hidden>
          <Icon glyph={isNarrowForText ? ArrowDownIcon : ArrowRightIcon} size={18} />
        </View>
        <View style={styles.answer}>
          <PoemOpening poem={EXAMPLE_POEM} />
        </View>
      </Tatami>
      <View style={styles.steps}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} accessible style={styles.step}>
            <Text variant="heading" color="accentText">
              {index + 1}
            </Text>
            <PhraseText size={15} style={styles.stepText}>
              {t(`setup.steps.${name}`)}
            </PhraseText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  example: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  stackedExample: { flexDirection: 'column', flexWrap: 'nowrap', gap: spacing.xs },
  answer: { ...panelSurface, maxWidth: '100%', padding: spacing.sm },
  steps: { gap: 2 },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  stepText: { flex: 1 },
});
