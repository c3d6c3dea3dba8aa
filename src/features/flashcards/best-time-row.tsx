import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui/controls/list-row';
import { Text } from '../../ui/text/text';
import { Duration } from './duration';
import { useBestTimeMs } from './use-best-time-ms';

export function BestTimeRow({ poemNumbers }: { poemNumbers: readonly number[] }) {
  const { t } = useTranslation('flashcards');
  const bestTimeMs = useBestTimeMs(poemNumbers);
  const value =
    bestTimeMs === null ? (
      <Text variant="caption" size={14} maxScale={1.3} color="textSecondary">
        {t('noBestTime')}
      </Text>
    ) : (
      <Duration durationMs={bestTimeMs} size={24} color="accentText" />
    );
  return <ListRow title={t('bestTime')} subtitle={t('bestTimeRule')} trailing={value} />;
}
