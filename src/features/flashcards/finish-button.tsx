import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';

/** Covers one tap too many at the pace of a fast run. */
const EXTRA_ANSWER_TIMEOUT_MS = 600;

/** Replaces the answer buttons while the user checks the last answer. */
export function FinishButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('flashcards');
  return (
    <DoubleTapGuard timeoutMs={EXTRA_ANSWER_TIMEOUT_MS}>
      <Button label={t('play.finish')} onPress={onPress} />
    </DoubleTapGuard>
  );
}
