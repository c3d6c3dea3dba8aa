import { router } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { readReciterSession } from '../../db/reciter-sessions';
import {
  getReadCards,
  isSessionUnfinished,
  type ReciterSession,
} from '../../domain/reciter/session';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Button } from '../../ui/controls/button';
import { useLayout } from '../../ui/layout/use-layout';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { Quantity } from '../../ui/text/quantity';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { AUTOPLAY_HREF } from './navigation';
import { ReadListRow } from './read-list-row';

function ReadCount({ session }: { session: ReciterSession }) {
  const { t } = useTranslation('reciter');
  return (
    <View style={styles.count}>
      <Quantity
        value={session.readCount}
        unit={t('cardTotal', { cardCount: session.poemNumbers.length })}
        color="onInverse"
      />
      <Text variant="label" maxScale={1.3} color="onInverse">
        {t('readList.order')}
      </Text>
    </View>
  );
}

function ReadCards({ session }: { session: ReciterSession }) {
  const { isWide } = useLayout();
  const columnCount = isWide ? 2 : 1;
  // A row holds the state of its own playback, so the list must not recycle rows.
  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={getReadCards(session)}
      keyExtractor={({ poemNumber }) => String(poemNumber)}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={[styles.cell, isWide && styles.wideCell]}>
          <ReadListRow
            {...item}
            isCurrent={isSessionUnfinished(session) && item.cardIndex === session.cardIndex}
          />
        </View>
      )}
    />
  );
}

export function ReadListScreen() {
  const { t } = useTranslation('reciter');
  const session = useDatabaseQuery(readReciterSession);
  const hasReadCards = session !== null && session.readCount > 0;

  const footer = session ? (
    session.state !== 'finished' && (
      <Button
        icon={PlayIcon}
        isIconFilled
        label={t('readList.resume')}
        onPress={() => router.dismissTo(AUTOPLAY_HREF)}
      />
    )
  ) : (
    <Button label={t('readList.openSetup')} onPress={() => router.dismissTo('/reciter')} />
  );

  return (
    <Screen
      tone="indigo"
      contentWidth={hasReadCards ? 'full' : 'narrow'}
      header={
        <Header title={t('readList.title')}>
          {hasReadCards && <ReadCount session={session} />}
        </Header>
      }
      footer={footer}
    >
      {hasReadCards ? (
        <ReadCards session={session} />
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
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  list: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  wideCell: { width: '50%' },
});
