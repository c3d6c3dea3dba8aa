import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Quantity } from '../../ui/text/quantity';

export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(1);
}

interface DurationProps extends Pick<ComponentProps<typeof Quantity>, 'size' | 'color'> {
  durationMs: number;
}

export function Duration({ durationMs, ...quantityProps }: DurationProps) {
  const { t } = useTranslation('flashcards');
  return <Quantity value={formatSeconds(durationMs)} unit={t('secondsUnit')} {...quantityProps} />;
}
