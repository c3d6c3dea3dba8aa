import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ALL_POEM_NUMBERS } from '../../../domain/poem';
import { Icon } from '../../../ui/controls/icon';
import { Touchable } from '../../../ui/controls/touchable';
import { colors, DISABLED_OPACITY, radii } from '../../../ui/theme';

const DIRECTIONS = {
  previous: { offset: -1, icon: CaretLeftIcon },
  next: { offset: 1, icon: CaretRightIcon },
};

interface AdjacentPoemButtonProps {
  direction: keyof typeof DIRECTIONS;
  /** The poem that is shown now. */
  poemNumber: number;
  onOpenPoem: (poemNumber: number) => void;
}

export function AdjacentPoemButton({ direction, poemNumber, onOpenPoem }: AdjacentPoemButtonProps) {
  const { t } = useTranslation('poemDetail');
  const { offset, icon } = DIRECTIONS[direction];
  const adjacentPoemNumber = poemNumber + offset;
  const isDisabled = !ALL_POEM_NUMBERS.includes(adjacentPoemNumber);
  return (
    <Touchable
      label={t(direction)}
      disabled={isDisabled}
      onPress={() => onOpenPoem(adjacentPoemNumber)}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <Icon glyph={icon} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 54,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.secondary,
    backgroundColor: colors.surface,
  },
  disabledButton: { opacity: DISABLED_OPACITY },
});
