import type { CardSet } from '../../domain/card-sets';

/** A card set as the picker offers it for one activity. */
export interface PickerOption {
  /** The number of poems, with the number that are available when some are locked. */
  countText: string;
  label: string;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export interface PickerListProps {
  cardSets: readonly CardSet[];
  getOption: (cardSet: CardSet) => PickerOption;
}
