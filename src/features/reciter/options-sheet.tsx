import { useSelector } from '@xstate/react';
import { useTranslation } from 'react-i18next';

import { getReportablePoemNumber } from '../../domain/reciter/reading';
import type { ReciterActor } from '../../domain/reciter/reciter-machine';
import { Button } from '../../ui/controls/button';
import { FeedbackRows } from '../../ui/screen/feedback-links';
import { Sheet } from '../../ui/screen/sheet';
import { ListPanel } from '../../ui/surfaces/panel';
import { OptionRows } from './option-rows';

export function OptionsSheet({ actor, onClose }: { actor: ReciterActor; onClose: () => void }) {
  const { t } = useTranslation('reciter');
  const reading = useSelector(actor, ({ context }) => context);
  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      <ListPanel>
        <OptionRows
          options={reading.session.options}
          canChangePreface={reading.session.cardIndex <= 0}
          onChange={(changes) => actor.send({ type: 'changeOptions', changes })}
        />
      </ListPanel>
      <ListPanel>
        <FeedbackRows poemNumber={getReportablePoemNumber(reading)} />
      </ListPanel>
      <Button variant="secondary" label={t('options.done')} onPress={onClose} />
    </Sheet>
  );
}
