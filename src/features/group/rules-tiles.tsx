import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GROUP_GAME_IDS } from '../../domain/group-games';
import { RuleDiagram } from '../../ui/art/rule-diagram';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { panelSurface } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { GAME_ICON_SIZE, GameIcon } from './game-icon';

const DIAGRAM_NAMES = {
  'monk-flip': 'monk-flip-table',
  scattered: 'scattered-play',
  'two-team': 'two-team-play',
} as const;

export function RulesTiles() {
  const { t } = useTranslation('rules');
  const { isWide, isNarrowForText } = useLayout();
  const hasDiagrams = isWide && !isNarrowForText;
  const align = isNarrowForText ? undefined : 'center';
  return (
    <View style={[styles.tiles, !isNarrowForText && styles.tileRow]}>
      {GROUP_GAME_IDS.map((gameId) => (
        <Touchable
          key={gameId}
          label={`${t('title')}: ${t(`games.${gameId}.title`)}`}
          onPress={() => router.navigate(`/rules/${gameId}`)}
          style={[
            styles.tile,
            isNarrowForText ? styles.stackedTile : styles.rowTile,
            hasDiagrams && styles.diagramTile,
          ]}
        >
          {hasDiagrams ? (
            <RuleDiagram name={DIAGRAM_NAMES[gameId]} />
          ) : (
            <View style={styles.icon}>
              <GameIcon gameId={gameId} />
            </View>
          )}
          <View style={styles.texts}>
            <Text variant="bodyBold" size={isWide ? 17 : 15} align={align}>
              {t(`games.${gameId}.title`)}
            </Text>
            <Text variant="micro" color="textSecondary" align={align}>
              {t(`games.${gameId}.summary`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.xs },
  tileRow: { flexDirection: 'row' },
  tile: { ...panelSurface, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  rowTile: { flex: 1, paddingHorizontal: spacing.xxs },
  stackedTile: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  diagramTile: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  icon: { minWidth: GAME_ICON_SIZE.width, alignItems: 'center' },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
