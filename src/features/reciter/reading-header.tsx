import { useSelector } from '@xstate/react';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getReportablePoemNumber } from '../../domain/reciter/reading';
import type { ReciterActor } from '../../domain/reciter/reciter-machine';
import { getCardNumber } from '../../domain/reciter/session';
import { ProgressBar } from '../../ui/indicators/progress-bar';
import { useLayout } from '../../ui/layout/use-layout';
import { CardCounter } from '../../ui/screen/card-counter';
import { FeedbackHeaderButton } from '../../ui/screen/feedback-links';
import { CloseButton, Header, HeaderButton } from '../../ui/screen/header';
import { Text } from '../../ui/text/text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';

const NARROW_WIDTH_THRESHOLD = 360;

function ReadingTitle({ cardNumber, cardCount }: { cardNumber: number; cardCount: number }) {
  const { t } = useTranslation('reciter');
  const { width } = useLayout();
  return (
    <View style={styles.title}>
      {cardNumber === 0 ? (
        <Text
          role="heading"
          variant="heading"
          size={width < NARROW_WIDTH_THRESHOLD ? 16 : 18}
          maxScale={1}
          color="onInverse"
          align="center"
        >
          {t('preface')}
        </Text>
      ) : (
        <CardCounter cardNumber={cardNumber} cardCount={cardCount} />
      )}
    </View>
  );
}

interface ReadingHeaderProps {
  actor: ReciterActor;
  onOpenOptions: () => void;
}

export function ReadingHeader({ actor, onOpenOptions }: ReadingHeaderProps) {
  const { t } = useTranslation('reciter');
  const cardNumber = useSelector(actor, ({ context }) => getCardNumber(context.session));
  const cardCount = useSelector(actor, ({ context }) => context.session.poemNumbers.length);
  const poemNumber = useSelector(actor, ({ context }) => getReportablePoemNumber(context));
  return (
    <Header
      center={<ReadingTitle cardNumber={cardNumber} cardCount={cardCount} />}
      leading={
        <View style={styles.leading}>
          <CloseButton />
        </View>
      }
      trailing={
        <>
          <FeedbackHeaderButton poemNumber={poemNumber} />
          <HeaderButton
            icon={SlidersHorizontalIcon}
            label={t('options.title')}
            onPress={onOpenOptions}
          />
        </>
      }
    >
      <ProgressBar fraction={cardNumber / cardCount} />
    </Header>
  );
}

const styles = StyleSheet.create({
  // As wide as the two trailing buttons, which centers the counter.
  leading: { width: 2 * MIN_TOUCH_SIZE },
  title: { marginHorizontal: -spacing.xs },
});
