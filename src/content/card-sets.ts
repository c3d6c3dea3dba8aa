import { buildPresetCardSets } from '../domain/card-sets';
import { POEMS } from './poems';

export const PRESET_CARD_SETS = buildPresetCardSets(POEMS);

export function getPresetCardSet(cardSetId: string) {
  const cardSet = PRESET_CARD_SETS.find(({ id }) => id === cardSetId);
  if (!cardSet) throw new RangeError(`cardSetId must name a preset, received ${cardSetId}`);
  return cardSet;
}
