import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CardSet } from '../../../domain/card-sets';
import { countLockedPoems } from '../../../domain/locks';
import { useEntitlement } from '../../../hooks/use-entitlement';
import { getCardSetName } from '../../../i18n/card-set-name';
import { Button } from '../../../ui/controls/button';
import { Header } from '../../../ui/screen/header';
import { Screen } from '../../../ui/screen/screen';
import { EmptyState } from '../../../ui/surfaces/empty-state';
import { LockNotice } from '../../../ui/surfaces/notice';
import { Text } from '../../../ui/text/text';
import { textScaleLimits } from '../../../ui/theme';

/** Replaces the cards of a course that has no unseen poem. */
export function PracticeOffer({ course }: { course: CardSet }) {
  const { t } = useTranslation(['learn', 'lesson']);
  const { t: tPoem } = useTranslation('poem');
  const { isUnlocked } = useEntitlement();
  const lockedCount = countLockedPoems(course.poemNumbers, isUnlocked);
  const title = (
    <Text
      role="heading"
      variant="heading"
      size={19}
      maxScale={textScaleLimits.regular}
      align="center"
      isUserText={course.kind === 'custom'}
    >
      {getCardSetName(course, tPoem)}
    </Text>
  );

  return (
    <Screen
      contentWidth="narrow"
      header={<Header center={title} />}
      footer={
        <Button
          label={t('lesson:practice.start')}
          onPress={() => router.replace(`/practice/${course.id}`)}
        />
      }
    >
      <EmptyState pose="cheering" title={t('allSeen.title')} message={t('allSeen.message')} />
      {lockedCount > 0 && <LockNotice message={t('lockedPoems', { count: lockedCount })} />}
    </Screen>
  );
}
