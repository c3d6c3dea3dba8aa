import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '../../../domain/monk-flip/setup';
import { IconButton } from '../../../ui/controls/icon-button';
import { TextButton } from '../../../ui/controls/text-button';
import { useLayout } from '../../../ui/layout/use-layout';
import { Panel } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { colors, MIN_TOUCH_SIZE, radii, spacing, textScaleLimits } from '../../../ui/theme';
import { NameField } from './name-field';
import type { SetupPanelProps } from './use-setup-draft';

/** A narrower window omits the turn numbers, to leave more width for the names. */
const MIN_WIDTH_FOR_NUMBERS = 360;

export function GroupPlayersPanel({ setup: { names }, inputsRef, onChange }: SetupPanelProps) {
  const { t } = useTranslation('monkFlip');
  const hasNumbers = useLayout().width >= MIN_WIDTH_FOR_NUMBERS;

  return (
    <Panel style={styles.panel}>
      {names.map((name, playerIndex) => {
        const playerNumber = playerIndex + 1;
        const isLast = playerNumber === names.length;
        return (
          <View key={playerIndex} style={styles.row}>
            {hasNumbers && (
              <Text
                aria-hidden
                variant="score"
                size={20}
                maxScale={textScaleLimits.regular}
                color="secondary"
                style={styles.number}
              >
                {playerNumber}
              </Text>
            )}
            <View style={styles.field}>
              <NameField
                ref={(input) => {
                  inputsRef.current[playerIndex] = input;
                }}
                playerIndex={playerIndex}
                label={t('setup.nameLabel', { playerNumber })}
                value={name}
                onChangeText={(text) =>
                  onChange({
                    names: names.map((other, index) => (index === playerIndex ? text : other)),
                  })
                }
                returnKeyType={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={() => inputsRef.current[playerIndex + 1]?.focus()}
              />
            </View>
            {names.length > MIN_PLAYER_COUNT && (
              <IconButton
                icon={MinusCircleIcon}
                label={t('setup.removePlayer', { playerNumber })}
                onPress={() =>
                  onChange({ names: names.filter((_, index) => index !== playerIndex) })
                }
              />
            )}
          </View>
        );
      })}
      {names.length < MAX_PLAYER_COUNT && (
        <View style={styles.addButton}>
          <TextButton
            icon={PlusIcon}
            label={t('setup.addPlayer')}
            onPress={() => onChange({ names: [...names, ''] })}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  number: { width: 28, paddingLeft: spacing.xxs, lineHeight: MIN_TOUCH_SIZE },
  field: { flex: 1 },
  addButton: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
