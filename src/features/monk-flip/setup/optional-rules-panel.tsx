import { useTranslation } from 'react-i18next';

import { getPoem } from '../../../content/poems';
import { OPTIONAL_RULES } from '../../../domain/monk-flip/example-cards';
import type { OptionalRules } from '../../../domain/monk-flip/game';
import { ToggleRow } from '../../../ui/controls/toggle-row';
import { useLayout } from '../../../ui/layout/use-layout';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { ListPanel } from '../../../ui/surfaces/panel';

interface OptionalRulesPanelProps {
  rules: OptionalRules;
  onChange: (changes: Partial<OptionalRules>) => void;
}

export function OptionalRulesPanel({ rules, onChange }: OptionalRulesPanelProps) {
  const { t } = useTranslation('monkFlip');
  const { isNarrowForText } = useLayout();
  return (
    <ListPanel>
      {OPTIONAL_RULES.map(({ ruleName, poemNumber }) => (
        <ToggleRow
          key={ruleName}
          title={t(`${ruleName}.title`)}
          subtitle={t(`${ruleName}.description`)}
          leading={<PoetAvatar poem={getPoem(poemNumber)} size={isNarrowForText ? 32 : 48} />}
          isOn={rules[ruleName]}
          onChange={(isOn) => onChange({ [ruleName]: isOn })}
        />
      ))}
    </ListPanel>
  );
}
