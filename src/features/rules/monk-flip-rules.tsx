import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { BASIC_CARD_KINDS, OPTIONAL_RULES } from '../../domain/monk-flip/example-cards';
import { RuleDiagram } from '../../ui/art/rule-diagram';
import { ListRow } from '../../ui/controls/list-row';
import { Columns } from '../../ui/layout/columns';
import { DeferredContent } from '../../ui/layout/deferred-content';
import { useLayout } from '../../ui/layout/use-layout';
import { PoetAvatar } from '../../ui/poem/poet-avatar';
import { Notice } from '../../ui/surfaces/notice';
import { ListPanel } from '../../ui/surfaces/panel';
import { SectionHeader } from '../../ui/text/section-header';
import { Text } from '../../ui/text/text';
import { cardKindColors, radii, spacing } from '../../ui/theme';
import { RuleStep } from './rule-step';

function CardEffect({ cardKind }: { cardKind: (typeof BASIC_CARD_KINDS)[number] }) {
  const { t } = useTranslation(['rules', 'monkFlip']);
  const isRow = !useLayout().isNarrowForText;
  return (
    <View style={[styles.effect, isRow && styles.effectRow]}>
      <View style={[styles.effectTexts, isRow && styles.cell]}>
        <View style={[styles.kindLabel, { backgroundColor: cardKindColors[cardKind] }]}>
          <Text variant="heading" size={15} color="onSecondary">
            {t(`monkFlip:cardKinds.${cardKind}`)}
          </Text>
        </View>
        <Text variant="micro" color="textSecondary">
          {t(`monkFlip.${cardKind}.body`)}
        </Text>
        <Text variant="bodyBold" size={15}>
          {t(`monkFlip.${cardKind}.title`)}
        </Text>
      </View>
      <View style={isRow && styles.diagramCell}>
        <RuleDiagram name={`monk-flip-${cardKind}`} label={t(`monkFlip.${cardKind}.diagram`)} />
      </View>
    </View>
  );
}

function OptionalRules() {
  const { t } = useTranslation(['rules', 'monkFlip']);
  return (
    <>
      <SectionHeader title={t('monkFlip:setup.optionalRules')} />
      <ListPanel>
        {OPTIONAL_RULES.map(({ ruleName, poemNumber }) => (
          <ListRow
            key={ruleName}
            title={t(`monkFlip:${ruleName}.title`)}
            subtitle={t(`monkFlip:${ruleName}.description`)}
            leading={<PoetAvatar poem={getPoem(poemNumber)} size={48} />}
          />
        ))}
      </ListPanel>
      <Notice message={t('monkFlip.empressNote')} />
    </>
  );
}

export function MonkFlipRules() {
  const { t } = useTranslation('rules', { keyPrefix: 'monkFlip' });
  const { isWide } = useLayout();
  return (
    <Columns
      start={
        <>
          <ListPanel>
            <RuleStep stepNumber={1} title={t('flip.title')} body={t('flip.body')}>
              <RuleDiagram name="monk-flip-table" label={t('flip.diagram')} />
            </RuleStep>
          </ListPanel>
          {isWide && <OptionalRules />}
        </>
      }
      end={
        <>
          <ListPanel>
            <RuleStep stepNumber={2} title={t('move.title')} body={t('move.body')}>
              {BASIC_CARD_KINDS.map((cardKind) => (
                <CardEffect key={cardKind} cardKind={cardKind} />
              ))}
            </RuleStep>
            <RuleStep stepNumber={3} title={t('win.title')} body={t('win.body')} />
          </ListPanel>
          {!isWide && (
            <DeferredContent>
              <OptionalRules />
            </DeferredContent>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  effect: { gap: spacing.sm },
  effectRow: { flexDirection: 'row-reverse', alignItems: 'center' },
  effectTexts: { gap: 2 },
  cell: { flex: 1 },
  diagramCell: { width: '54%' },
  kindLabel: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
});
