import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';

import { readProgressByPoem } from '../../../db/poem-progress';
import { ALL_POEM_NUMBERS } from '../../../domain/poem';
import { filterByStudyStatus, STUDY_STATUSES } from '../../../domain/study/progress';
import type { StudyStatus } from '../../../domain/study/progress';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { Icon } from '../../../ui/controls/icon';
import { ListRow } from '../../../ui/controls/list-row';
import { Touchable } from '../../../ui/controls/touchable';
import { Sheet } from '../../../ui/screen/sheet';
import { ListPanel } from '../../../ui/surfaces/panel';

interface StatusFilterSheetProps {
  selectedStatus: StudyStatus | null;
  onSelect: (status: StudyStatus | null) => void;
  onClose: () => void;
}

export function StatusFilterSheet({ selectedStatus, onSelect, onClose }: StatusFilterSheetProps) {
  const { t } = useTranslation(['library', 'poem']);
  const progressByPoem = useDatabaseQuery(readProgressByPoem);

  return (
    <Sheet title={t('level')} onClose={onClose}>
      <ListPanel role="radiogroup" aria-label={t('level')}>
        {[null, ...STUDY_STATUSES].map((status) => {
          const label = status ? t(`poem:statuses.${status}`) : t('allLevels');
          const isSelected = status === selectedStatus;
          const poemNumbers = status
            ? filterByStudyStatus(ALL_POEM_NUMBERS, progressByPoem, status)
            : ALL_POEM_NUMBERS;
          const poemCountText = t('poem:poemCount', { count: poemNumbers.length });
          return (
            <Touchable
              key={label}
              role="radio"
              label={label}
              accessibilityHint={poemCountText}
              aria-checked={isSelected}
              onPress={() => onSelect(status)}
            >
              <ListRow
                title={label}
                subtitle={poemCountText}
                trailing={isSelected && <Icon glyph={CheckIcon} color="secondary" />}
              />
            </Touchable>
          );
        })}
      </ListPanel>
    </Sheet>
  );
}
