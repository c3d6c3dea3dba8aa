import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { ALL_POEM_NUMBERS } from '../../../domain/poem';
import { IconButton } from '../../../ui/controls/icon-button';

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
  return (
    <IconButton
      variant="outlined"
      size={48}
      label={t(direction)}
      icon={icon}
      isDisabled={!ALL_POEM_NUMBERS.includes(adjacentPoemNumber)}
      onPress={() => onOpenPoem(adjacentPoemNumber)}
    />
  );
}
