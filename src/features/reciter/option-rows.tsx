import { useTranslation } from 'react-i18next';

import {
  AUTO_ADVANCE_SECONDS,
  READING_ORDERS,
  type ReciterOptions,
} from '../../domain/reciter/options';
import { ChoiceRow } from '../../ui/controls/choice-row';
import { ToggleRow } from '../../ui/controls/toggle-row';
import { Divider } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';

interface OptionRowsProps {
  options: ReciterOptions;
  canChangePreface?: boolean;
  onChange: (changes: Partial<ReciterOptions>) => void;
}

/** Rows for a `ListPanel`. An option that would have no effect is left out. */
export function OptionRows({ options, canChangePreface = true, onChange }: OptionRowsProps) {
  const { t } = useTranslation('reciter');
  return (
    <>
      <ChoiceRow
        label={t('options.readingOrder')}
        options={READING_ORDERS.map((value) => ({ value, label: t(`options.orders.${value}`) }))}
        selectedValue={options.readingOrder}
        onSelect={(readingOrder) => onChange({ readingOrder })}
      >
        <Text variant="caption" color="secondary" align="center">
          {t(`options.orderHints.${options.readingOrder}`)}
        </Text>
      </ChoiceRow>
      <Divider />
      {canChangePreface && (
        <>
          <ToggleRow
            title={t('options.preface')}
            subtitle={t('options.prefaceHint')}
            isOn={options.readsPreface}
            onChange={(readsPreface) => onChange({ readsPreface })}
          />
          <Divider />
        </>
      )}
      {options.readingOrder === 'standard' && (
        <>
          <ToggleRow
            title={t('options.lowerTwice')}
            isOn={options.readsLowerTwice}
            onChange={(readsLowerTwice) => onChange({ readsLowerTwice })}
          />
          <Divider />
        </>
      )}
      <ChoiceRow
        label={t('options.autoAdvance')}
        options={AUTO_ADVANCE_SECONDS.map((seconds) => ({
          value: seconds,
          label: seconds === 0 ? t('options.off') : t('options.seconds', { seconds }),
        }))}
        selectedValue={options.autoAdvanceSeconds}
        onSelect={(autoAdvanceSeconds) => onChange({ autoAdvanceSeconds })}
      />
    </>
  );
}
