import { useTranslation } from 'react-i18next';

import { getPoem } from '../../../content/poems';
import { isPlayerTake, type Take } from '../../../domain/karuta/takes';
import { useSettings } from '../../../hooks/use-settings';
import { Tag } from '../../../ui/indicators/tag';
import { PoemResultRow } from '../../../ui/results/poem-result-row';
import { ListPanel } from '../../../ui/surfaces/panel';
import { Duration } from '../../../ui/text/duration';
import { describeTake } from '../score-format';

function TakeRow({ take, noVoicingMarks }: { take: Take; noVoicingMarks: boolean }) {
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
}

/** Each row opens its poem. */
export function TakeList({ takes }: { takes: readonly Take[] }) {
  const [{ noVoicingMarks }] = useSettings();
  return (
    <ListPanel>
      {takes.map((take) => (
        <TakeRow key={take.poemNumber} take={take} noVoicingMarks={noVoicingMarks} />
      ))}
    </ListPanel>
  );
}
