import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { MIN_POEM_COUNT } from '../../../domain/karuta/rules';
import { selectFollowUpTakes, type Take } from '../../../domain/karuta/takes';
import { Button } from '../../../ui/controls/button';
import { ButtonRow } from '../../../ui/controls/button-row';
import { getGamePath, type GameRequest } from '../routes';

export function FollowUpButton({ takes }: { takes: readonly Take[] }) {
  const { t } = useTranslation('karuta');
  const poemNumbers = selectFollowUpTakes(takes).map((take) => take.poemNumber);
  if (poemNumbers.length < MIN_POEM_COUNT) return null;
  return (
    <Button
      label={t('results.followUp', { cardCount: poemNumbers.length })}
      trailingIcon={CaretRightIcon}
      onPress={() =>
        router.replace(getGamePath('play', { mode: 'drill', opponent: null, poemNumbers }))
      }
    />
  );
}

export function NavigationButtons({ request }: { request: GameRequest }) {
  const { t } = useTranslation('karuta');
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('results.toHub')}
        onPress={() => router.dismissTo('/karuta')}
      />
      <Button
        variant="secondary"
        icon={ArrowCounterClockwiseIcon}
        label={t('results.again')}
        onPress={() => router.replace(getGamePath('play', request))}
      />
    </ButtonRow>
  );
}
