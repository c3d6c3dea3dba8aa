import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { DEFAULT_CARD_SET_ID } from '../../domain/card-sets';
import type { Suggestion } from '../../domain/home/suggestion';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { useLayout } from '../../ui/layout/use-layout';

function getSuggestionRoute(suggestion: Suggestion): string {
  switch (suggestion.kind) {
    case 'review':
      return '/review';
    case 'continueLesson':
      return '/lesson';
    case 'startCourse':
    case 'continueCourse':
      return `/learn/${suggestion.course.id}`;
    case 'play':
    case 'playOrPractice':
      return '/karuta';
  }
}

export function SuggestionButtons({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation('home');
  const { isNarrowForText } = useLayout();
  const offersPractice = suggestion.kind === 'playOrPractice';
  const label =
    suggestion.kind === 'startCourse'
      ? t('actions.startCourse', { courseNumber: suggestion.course.courseNumber })
      : t(`actions.${suggestion.kind}`);

  return (
    <ButtonRow>
      {offersPractice && (
        <Button
          variant="secondary"
          label={t('actions.practice')}
          onPress={() => router.navigate(`/practice/${DEFAULT_CARD_SET_ID}`)}
        />
      )}
      <Button
        label={label}
        trailingIcon={isNarrowForText || offersPractice ? undefined : CaretRightIcon}
        onPress={() => router.navigate(getSuggestionRoute(suggestion))}
      />
    </ButtonRow>
  );
}
