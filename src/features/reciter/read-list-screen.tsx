import { router } from 'expo-router';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readReciterSession } from '../../db/reciter-sessions';
import type { ReciterSession } from '../../domain/reciter/session';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/controls/icon';
import { Touchable } from '../../ui/controls/touchable';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { Quantity } from '../../ui/text/quantity';
import { Text } from '../../ui/text/text';
import { MIN_TOUCH_SIZE, spacing, textScaleLimits } from '../../ui/theme';
import { AUTOPLAY_HREF } from './navigation';
import { ReadCards } from './read-cards';

interface ListSummaryProps {
  session: ReciterSession;
  isReversed: boolean;
  onReverse: () => void;
}

function ListSummary({ session, isReversed, onReverse }: ListSummaryProps) {
  const { t } = useTranslation(['reciter', 'poem']);
  const orderLabel = t(isReversed ? 'readList.reversedOrder' : 'readList.order');
  return (
    <View style={styles.summary}>
      <Quantity
        value={session.readCount}
        unit={t('poem:cardTotal', { cardCount: session.poemNumbers.length })}
        color="onInverse"
      />
      <Touchable label={orderLabel} onPress={onReverse} style={styles.orderButton}>
        <Icon glyph={ArrowsDownUpIcon} color="onInverse" size={18} />
        <Text variant="label" maxScale={textScaleLimits.tight} color="onInverse">
          {orderLabel}
        </Text>
      </Touchable>
    </View>
  );
}

function ContinueButton({ hasSession }: { hasSession: boolean }) {
  const { t } = useTranslation('reciter');
  if (!hasSession)
    return <Button label={t('readList.openSetup')} onPress={() => router.dismissTo('/reciter')} />;
  return (
    <Button
      icon={PlayIcon}
      isIconFilled
      label={t('readList.resume')}
      onPress={() => router.dismissTo(AUTOPLAY_HREF)}
    />
  );
}

export function ReadListScreen() {
  const { t } = useTranslation('reciter');
  const session = useDatabaseQuery(readReciterSession);
  const [isReversed, setIsReversed] = useState(false);
  const hasReadCards = session !== null && session.readCount > 0;

  return (
    <Screen
      tone="indigo"
      contentWidth={hasReadCards ? 'full' : 'narrow'}
      header={
        <Header title={t('readList.title')}>
          {hasReadCards && (
            <ListSummary
              session={session}
              isReversed={isReversed}
              onReverse={() => setIsReversed(!isReversed)}
            />
          )}
        </Header>
      }
      footer={session?.state !== 'finished' && <ContinueButton hasSession={session !== null} />}
    >
      {hasReadCards ? (
        <ReadCards session={session} isReversed={isReversed} />
      ) : (
        <EmptyState
          pose="reading"
          title={t('readList.emptyTitle')}
          message={t('readList.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxs,
  },
  orderButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
