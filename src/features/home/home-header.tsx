import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar-date';
import { formatLongDate } from '../../i18n/format-date';
import { useLanguage } from '../../i18n/use-language';
import { IconButton } from '../../ui/controls/icon-button';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { useHomeLayout } from './use-home-layout';

/** The name scales with the scene, so that it ends before the branch. */
const APP_NAME_STYLES = {
  ja: { size: 27, letterSpacing: 2 },
  en: { size: 24, letterSpacing: 0 },
};
const MAX_APP_NAME_SCALE = 1.3;
/** The longest date in either language. */
const MAX_DATE_WIDTH_EM = 12;

export const HomeHeader = memo(function HomeHeader({ today }: { today: CalendarDate }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { sceneFormat, sceneScale, rightInset } = useHomeLayout();
  const language = useLanguage();
  const { size, letterSpacing } = APP_NAME_STYLES[language];
  const dateFontSize = isWide ? 15 : 13;
  const maxDateWidth = sceneFormat.branchLeft * sceneScale - spacing.lg;

  return (
    <View style={[styles.header, isWide && styles.wideHeader, { marginRight: rightInset }]}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="title"
          size={size * Math.min(sceneScale, MAX_APP_NAME_SCALE)}
          maxScale={1}
          style={{ letterSpacing }}
        >
          {t('appName')}
        </Text>
        <Text
          variant="label"
          size={dateFontSize}
          maxScale={maxDateWidth / (MAX_DATE_WIDTH_EM * dateFontSize)}
          color="textSecondary"
        >
          {formatLongDate(today, language)}
        </Text>
      </View>
      {!isWide && (
        <IconButton
          label={t('tabs.settings')}
          icon={GearSixIcon}
          variant="surface"
          onPress={() => router.navigate('/settings')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingTop: spacing.xxs,
    paddingRight: spacing.md,
    paddingLeft: spacing.lg,
  },
  wideHeader: { paddingTop: spacing.xs, paddingLeft: spacing.xl },
  texts: { flexShrink: 1 },
});
