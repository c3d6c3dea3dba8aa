import { useTranslation } from 'react-i18next';

import { useBestFlashcardTimeMs } from '../../hooks/use-best-flashcard-time-ms';
import { ListRow } from '../../ui/controls/list-row';
import { Duration } from '../../ui/text/duration';
import { Text } from '../../ui/text/text';
import { textScaleLimits } from '../../ui/theme';

export function BestTimeRow({ poemNumbers }: { poemNumbers: readonly number[] }) {
  const { t } = useTranslation('flashcards');
  const bestTimeMs = useBestFlashcardTimeMs(poemNumbers);
  const value =
    bestTimeMs === null ? (
      <Text variant="caption" size={14} maxScale={textScaleLimits.regular} color="textSecondary">
        {t('noBestTime')}
      </Text>
    ) : (
      <Duration durationMs={bestTimeMs} size={24} color="accentText" />
    );
  return <ListRow title={t('bestTime')} subtitle={t('bestTimeRule')} trailing={value} />;
}
