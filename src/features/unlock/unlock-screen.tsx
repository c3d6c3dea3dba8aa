import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useLayout } from '../../ui/layout/use-layout';
import { PhraseText } from '../../ui/text/phrase-text';
import { useAnnouncement } from '../../ui/text/use-announcement';
import { spacing } from '../../ui/theme';
import { BenefitList } from './benefit-list';
import { LegalNoticeLink } from './legal-notice-link';
import { PurchaseActions } from './purchase-actions';
import { PurchaseNotice } from './purchase-notice';
import { PurchaseTerms } from './purchase-terms';
import { UnlockLayout } from './unlock-layout';
import { usePurchaseFlow } from './use-purchase-flow';

export function UnlockScreen() {
  const { t } = useTranslation('unlock');
  const { isWide, isShort, isNarrowForText } = useLayout();
  const flow = usePurchaseFlow();
  const { isUnlocked, noticeStatus } = flow;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useAnnouncement(isUnlocked ? t('owned.title') : null);

  const headingKey = isUnlocked ? 'owned' : 'offer';
  const isCompact = !isWide && (isShort || isNarrowForText);

  function scrollToNotice({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.xs, animated: false });
  }

  return (
    <UnlockLayout hasNotice={noticeStatus !== null} hasRabbit={isUnlocked}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View>
          <PhraseText
            role="heading"
            variant="title"
            size={isCompact ? 18 : undefined}
            maxScale={isCompact ? undefined : 1.1}
            align="center"
          >
            {t(`${headingKey}.title`)}
          </PhraseText>
          <PhraseText size={isCompact ? 14 : 15} color="textSecondary" align="center">
            {t(`${headingKey}.subtitle`)}
          </PhraseText>
        </View>
        <BenefitList isUnlocked={isUnlocked} />
        {noticeStatus === null && !isUnlocked && <PurchaseTerms />}
        {noticeStatus !== null && (
          <View onLayout={scrollToNotice}>
            <PurchaseNotice status={noticeStatus} isUnlocked={isUnlocked} />
          </View>
        )}
        {isCompact && <LegalNoticeLink />}
      </ScrollView>
      <PurchaseActions flow={flow}>{!isCompact && <LegalNoticeLink />}</PurchaseActions>
    </UnlockLayout>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs },
});
