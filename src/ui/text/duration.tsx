import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSeconds } from '../../i18n/format-seconds';
import { Quantity } from './quantity';

interface DurationProps extends Pick<
  ComponentProps<typeof Quantity>,
  'size' | 'color' | 'accessible'
> {
  durationMs: number;
}

export function Duration({ durationMs, ...quantityProps }: DurationProps) {
  const { t } = useTranslation();
  return <Quantity value={formatSeconds(durationMs)} unit={t('secondsUnit')} {...quantityProps} />;
}
