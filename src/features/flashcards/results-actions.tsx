import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { useLayout } from '../../ui/layout/use-layout';
import { navigateBack } from '../../ui/screen/navigate-back';
import { durationsMs, spacing } from '../../ui/theme';

interface ResultsActionsProps {
  missedCount: number;
  isFullSet: boolean;
  onRetryMissed: () => void;
  onPlayFullSet: () => void;
}

export function ResultsActions({
  missedCount,
  isFullSet,
  onRetryMissed,
  onPlayFullSet,
}: ResultsActionsProps) {
  const { t } = useTranslation('flashcards');
  const { isNarrowForText } = useLayout();

  // These buttons replace the answer buttons, where one tap too many would dismiss the results.
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), durationsMs.celebration);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.actions, !acceptsTouches && styles.inert]}>
      {missedCount > 0 && (
        <Button label={t('results.retryMissed', { count: missedCount })} onPress={onRetryMissed} />
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('results.done')} onPress={navigateBack} />
        <Button
          variant={missedCount > 0 ? 'secondary' : 'primary'}
          icon={isNarrowForText ? undefined : ArrowCounterClockwiseIcon}
          label={t(isFullSet ? 'results.playAgain' : 'results.playFullSet')}
          onPress={onPlayFullSet}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  inert: { pointerEvents: 'none' },
});
