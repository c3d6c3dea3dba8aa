import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OPPONENT_REACTION_RANGES } from '../../../domain/karuta/opponent';
import type { GameType } from '../../../domain/karuta/rules';
import { TatamiEdge } from '../../../ui/art/tatami';
import { useLayout } from '../../../ui/layout/use-layout';
import { Header } from '../../../ui/screen/header';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { CharacterMedallion } from '../character-medallion';

const BANNER_SIZES = {
  large: { disc: 230, name: 40, note: 18 },
  regular: { disc: 112, name: 23, note: 14 },
};

function describeGame({ mode, opponent }: GameType, t: TFunction<'karuta'>) {
  if (opponent === null) {
    const activity = mode === 'drill' ? mode : 'solo';
    return {
      category: t('hub.practice'),
      name: t(`modes.${activity}`),
      summary: t(`summaries.${activity}`),
    };
  }
  const { minMs, maxMs } = OPPONENT_REACTION_RANGES[opponent];
  return {
    category: t('setup.opponentLevel', { level: t(`opponents.${opponent}.level`) }),
    name: t(`opponents.${opponent}.name`),
    summary: t('setup.opponentSpeed', { minSeconds: minMs / 1000, maxSeconds: maxMs / 1000 }),
  };
}

export function SetupHeader(gameType: GameType) {
  const { t } = useTranslation('karuta');
  const { isLargeWindow, isShort, isNarrowForText } = useLayout();
  const { category, name, summary } = describeGame(gameType, t);
  const sizes = BANNER_SIZES[isLargeWindow ? 'large' : 'regular'];
  const hasBanner = !isShort && !isNarrowForText;

  return (
    <Header title={hasBanner ? t('setup.title') : name}>
      {hasBanner && (
        <View style={styles.banner}>
          <View style={[styles.character, { height: sizes.disc - spacing.xxs }]}>
            <CharacterMedallion opponent={gameType.opponent} discSize={sizes.disc} />
          </View>
          <View accessible style={styles.texts}>
            <Text variant="label" size={sizes.note} color="onInverseAccent">
              {category}
            </Text>
            <Text variant="title" size={sizes.name} color="onInverse">
              {name}
            </Text>
            <Text variant="caption" size={sizes.note} color="onInverse">
              {summary}
            </Text>
          </View>
        </View>
      )}
      <TatamiEdge />
    </Header>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
  },
  character: { alignSelf: 'flex-end' },
  texts: { flexShrink: 1, paddingBottom: spacing.xs },
});
