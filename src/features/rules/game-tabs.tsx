import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GROUP_GAME_IDS, type GroupGameId } from '../../domain/group-games';
import { Touchable } from '../../ui/controls/touchable';
import { ContentColumn } from '../../ui/layout/content-column';
import { Text } from '../../ui/text/text';
import { colors, MIN_TOUCH_SIZE } from '../../ui/theme';

interface GameTabsProps {
  selectedGameId: GroupGameId;
  onSelect: (gameId: GroupGameId) => void;
}

export function GameTabs({ selectedGameId, onSelect }: GameTabsProps) {
  const { t } = useTranslation('rules');
  return (
    <ContentColumn>
      <View role="tablist" style={styles.tabs}>
        {GROUP_GAME_IDS.map((gameId) => {
          const isSelected = gameId === selectedGameId;
          const title = t(`games.${gameId}.title`);
          return (
            <Touchable
              key={gameId}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => onSelect(gameId)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="button"
                size={15}
                maxScale={1.15}
                color={isSelected ? 'secondary' : 'textSecondary'}
                align="center"
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.secondary },
});
