import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCardNumber, type ReciterSession } from '../../domain/reciter/session';
import { Decoration } from '../../ui/art/decoration';
import { Button } from '../../ui/controls/button';
import { ProgressRing } from '../../ui/indicators/progress-ring';
import { useLayout } from '../../ui/layout/use-layout';
import { Panel } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { openReadList, playReading } from './navigation';

function Introduction() {
  const { t } = useTranslation('reciter');
  const { isNarrowForText } = useLayout();
  return (
    <Panel style={styles.panel}>
      <View style={styles.summary}>
        {!isNarrowForText && <Decoration name="tile-reciter" width={72} height={56} />}
        <View style={styles.texts}>
          <PhraseText variant="bodyBold">{t('setup.introTitle')}</PhraseText>
          <PhraseText variant="caption" color="textSecondary">
            {t('setup.introMessage')}
          </PhraseText>
        </View>
      </View>
    </Panel>
  );
}

interface SessionPanelProps {
  session: ReciterSession;
  title: string;
  children: ReactNode;
}

function SessionPanel({ session, title, children }: SessionPanelProps) {
  const { t } = useTranslation(['reciter', 'poem']);
  const cardNumber = getCardNumber(session);
  const cardCount = session.poemNumbers.length;

  function describePosition(): string {
    if (session.state === 'finished') return t('poem:cardCount', { count: cardCount });
    return cardNumber === 0 ? t('preface') : t('poem:cardPosition', { cardNumber, cardCount });
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.summary}>
        <ProgressRing fraction={cardNumber / cardCount} size={48} strokeWidth={5} color="secondary">
          <Text aria-hidden variant="heading" size={16} maxScale={1}>
            {cardNumber}
          </Text>
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {describePosition()}
          </Text>
        </View>
      </View>
      <View style={styles.action}>{children}</View>
    </Panel>
  );
}

/** Offers the latest session, or introduces the reciter while there is none. */
export function SetupBanner({ session }: { session: ReciterSession | null }) {
  const { t } = useTranslation('reciter');
  if (!session || session.state === 'ready') return <Introduction />;
  if (session.state === 'finished') {
    return (
      <SessionPanel session={session} title={t('setup.finished')}>
        <Button
          variant="secondary"
          icon={ListNumbersIcon}
          label={t('readList.title')}
          onPress={openReadList}
        />
      </SessionPanel>
    );
  }
  return (
    <SessionPanel session={session} title={t('setup.unfinished')}>
      <Button
        variant="secondary"
        icon={PlayIcon}
        isIconFilled
        label={t('setup.resume')}
        onPress={playReading}
      />
    </SessionPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  // The summary takes the spare width of a shared line, and a wrapped action fills its own.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  action: { flexGrow: 1 },
  texts: { flexShrink: 1 },
});
