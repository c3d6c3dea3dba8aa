import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readProgressByPoem } from '../../../db/poem-progress';
import { getLevel, getStudyStatus } from '../../../domain/study/progress';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { useToday } from '../../../hooks/use-today';
import { formatDueDate } from '../../../i18n/due-date';
import { LevelDots } from '../../../ui/indicators/level-dots';
import { Panel } from '../../../ui/surfaces/panel';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Text, TextSpan } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { DetailHeading } from './detail-heading';

export const StudyRecordPanel = memo(function StudyRecordPanel({
  poemNumber,
}: {
  poemNumber: number;
}) {
  const { t } = useTranslation('poemDetail', { keyPrefix: 'record' });
  const { t: tPoem } = useTranslation('poem');
  const today = useToday();
  const progress = useDatabaseQuery(readProgressByPoem).get(poemNumber);

  return (
    <Panel style={styles.panel}>
      <DetailHeading title={t('title')} />
      <View style={styles.row}>
        <LevelDots level={getLevel(progress)} />
        <PhraseText variant="bodyBold" style={styles.status}>
          {progress ? tPoem(`statuses.${getStudyStatus(progress)}`) : t('notStudied')}
        </PhraseText>
        {progress && (
          <Text variant="caption" size={14} color="textSecondary" style={styles.nextReview}>
            {t('nextReview')}{' '}
            <TextSpan color="secondary">{formatDueDate(progress.dueDate, today, tPoem)}</TextSpan>
          </Text>
        )}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: spacing.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  status: { flexGrow: 1 },
  nextReview: { maxWidth: '100%' },
});
