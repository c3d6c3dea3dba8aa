import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/controls/icon';
import { Touchable } from '../../ui/controls/touchable';
import { Tag } from '../../ui/indicators/tag';
import { panelSurface } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

interface ActivityTileProps {
  href: string;
  title: string;
  tag: string | null;
  description: string;
  art: ReactNode;
}

export function ActivityTile({ href, title, tag, description, art }: ActivityTileProps) {
  return (
    <Touchable
      label={tag === null ? title : `${title}, ${tag}`}
      accessibilityHint={description}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      <View aria-hidden style={styles.art}>
        {art}
      </View>
      <View style={styles.caption}>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="title" size={22}>
              {title}
            </Text>
            {tag !== null && <Tag label={tag} />}
          </View>
          <PhraseText variant="caption" size={14} color="textSecondary">
            {description}
          </PhraseText>
        </View>
        <Icon glyph={CaretRightIcon} color="textSecondary" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...panelSurface, flexGrow: 1, overflow: 'hidden' },
  art: { overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
