import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Waves } from '../art/waves';
import type { IconGlyph } from '../controls/icon';
import { IconButton } from '../controls/icon-button';
import { useSideInsetStyles } from '../layout/use-side-inset-styles';
import { Text } from '../text/text';
import { colors, HEADER_HEIGHT, MIN_TOUCH_SIZE, spacing, textScaleLimits } from '../theme';
import { navigateBack } from './navigate-back';
import { ScreenToneContext } from './screen';

interface HeaderButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}

export function HeaderButton(props: HeaderButtonProps) {
  return (
    <IconButton {...props} variant={use(ScreenToneContext) === 'washi' ? 'plain' : 'inverse'} />
  );
}

function BackButton() {
  const { t } = useTranslation();
  return <HeaderButton label={t('back')} icon={CaretLeftIcon} onPress={navigateBack} />;
}

export function CloseButton() {
  const { t } = useTranslation();
  return <HeaderButton label={t('close')} icon={XIcon} onPress={navigateBack} />;
}

interface HeaderProps {
  title?: string;
  /** Replaces `title`. */
  center?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Content below the bar, on the header's background. */
  children?: ReactNode;
}

export function Header({
  title,
  center,
  leading = <BackButton />,
  trailing,
  children,
}: HeaderProps) {
  const tone = use(ScreenToneContext);
  const insets = useSafeAreaInsets();
  const { margins, padding } = useSideInsetStyles();
  return (
    <View
      style={[{ paddingTop: insets.top }, tone === 'indigo' && [styles.indigo, margins, padding]]}
    >
      {tone === 'indigo' && <Waves />}
      <View style={styles.bar}>
        <View style={styles.side}>{leading}</View>
        <View style={styles.center}>
          {center}
          {title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              size={19}
              maxScale={textScaleLimits.regular}
              color={tone === 'washi' ? 'text' : 'onInverse'}
              align="center"
            >
              {title}
            </Text>
          )}
        </View>
        <View style={styles.side}>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  indigo: { backgroundColor: colors.inverseSurface },
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  side: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, alignItems: 'center' },
});
