import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { getPoem } from '../../../content/poems';
import { isPlayerTake, type Take } from '../../../domain/karuta/takes';
import { useSettings } from '../../../hooks/use-settings';
import { Tag } from '../../../ui/indicators/tag';
import { PoemResultRow } from '../../../ui/results/poem-result-row';
import { ListPanel } from '../../../ui/surfaces/panel';
import { Duration } from '../../../ui/text/duration';
import { describeTake } from '../score-format';

/** On a phone, the other rows lie below the first viewport. */
const FIRST_FRAME_ROW_COUNT = 4;

const TakeRow = memo(function TakeRow({
  take,
  noVoicingMarks,
}: {
  take: Take;
  noVoicingMarks: boolean;
}) {
  const { t } = useTranslation('karuta');
  const outcome = isPlayerTake(take) ? (
    <Duration durationMs={take.responseTimeMs} size={22} color="accentText" accessible={false} />
  ) : (
    <Tag label={describeTake(take, t)} tone={take.fault ? 'secondary' : 'neutral'} />
  );

  return (
    <PoemResultRow
      poem={getPoem(take.poemNumber)}
      noVoicingMarks={noVoicingMarks}
      outcomeLabel={describeTake(take, t)}
      trailing={outcome}
    />
  );
});

/** Each row opens its poem. */
export function TakeList({ takes }: { takes: readonly Take[] }) {
  const [{ noVoicingMarks }] = useSettings();
  const rowCount = useDeferredValue(takes.length, FIRST_FRAME_ROW_COUNT);
  return (
    <ListPanel>
      {takes.slice(0, rowCount).map((take) => (
        <TakeRow key={take.poemNumber} take={take} noVoicingMarks={noVoicingMarks} />
      ))}
    </ListPanel>
  );
}
