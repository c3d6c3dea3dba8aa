import { useTranslation } from 'react-i18next';

import { Quantity } from '../../ui/text/quantity';
import type { ColorName } from '../../ui/theme';
import { formatScore, type ScoreUnit } from './score-format';

interface ScoreQuantityProps {
  value: number | null;
  unit: ScoreUnit;
  size: number;
  maxScale?: number;
  color?: ColorName;
  accessible?: boolean;
}

export function ScoreQuantity({ value, unit, ...quantityProps }: ScoreQuantityProps) {
  const { t } = useTranslation('karuta');
  return <Quantity value={formatScore(value, unit)} unit={t(`units.${unit}`)} {...quantityProps} />;
}
