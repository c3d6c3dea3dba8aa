import type { ComponentRef, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '../../ui/layout/content-column';
import { useLayout } from '../../ui/layout/use-layout';
import { useSideInsetStyles } from '../../ui/layout/use-side-inset-styles';
import { Screen } from '../../ui/screen/screen';
import { Quantity } from '../../ui/text/quantity';
import { Text } from '../../ui/text/text';
import { TextScaleLimit } from '../../ui/text/text-scale-limit';
import { colors, spacing, textScaleLimits } from '../../ui/theme';

interface CardSetScreenLayoutProps {
  header: ReactNode;
  children: ReactNode;
  /** The caption of `poemCount`. */
  countLabel: ReactNode;
  poemCount: number;
  notice: ReactNode;
  button: ReactNode;
  scrollViewRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** Scrolling content above a bar that sums up the selection and confirms it. */
export function CardSetScreenLayout({
  header,
  children,
  countLabel,
  poemCount,
  notice,
  button,
  scrollViewRef,
}: CardSetScreenLayoutProps) {
  const { t } = useTranslation('cardSets');
  const { isWide, isNarrowForText } = useLayout();
  const { margins, padding } = useSideInsetStyles();
  const insetBackground = (
    <View style={[styles.insetBackground, { height: useSafeAreaInsets().bottom }]} />
  );

  return (
    <Screen header={header} backdrop={insetBackground} contentWidth="full">
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      </ScrollView>
      <TextScaleLimit maxScale={textScaleLimits.regular}>
        <View style={[styles.bar, margins, padding]}>
          <ContentColumn style={[styles.barContent, isWide && styles.wideBarContent]}>
            {isWide ? <View style={styles.half}>{notice}</View> : notice}
            <View style={[styles.summary, isWide && styles.half]}>
              <View style={styles.count}>
                <Text variant="label" size={13} color="textSecondary" numberOfLines={2}>
                  {countLabel}
                </Text>
                <Quantity
                  value={poemCount}
                  unit={isNarrowForText ? undefined : t('countUnit', { count: poemCount })}
                  size={30}
                />
              </View>
              <View style={styles.button}>{button}</View>
            </View>
          </ContentColumn>
        </View>
      </TextScaleLimit>
    </Screen>
  );
}

const styles = StyleSheet.create({
  insetBackground: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  bar: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  barContent: { rowGap: spacing.xs },
  wideBarContent: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xl },
  half: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flex: 1, paddingLeft: spacing.xxs },
  button: { flex: 1.7 },
});
