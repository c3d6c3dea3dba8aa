import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { useLayout } from '../../ui/layout/use-layout';

export function AnswerButtons({ onAnswer }: { onAnswer: (isRecalled: boolean) => void }) {
  const { t } = useTranslation('flashcards');
  const { isNarrowForText } = useLayout();
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('play.missed')} onPress={() => onAnswer(false)} />
      <Button
        label={t('play.recalled')}
        trailingIcon={isNarrowForText ? undefined : CaretRightIcon}
        onPress={() => onAnswer(true)}
      />
    </ButtonRow>
  );
}
