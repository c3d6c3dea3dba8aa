import { useTranslation } from 'react-i18next';

import { isSetTooSmallForRecords } from '../../../domain/karuta/result';
import type { GameRules } from '../../../domain/karuta/rules';
import { Notice } from '../../../ui/surfaces/notice';
import { describeSmallSetRule } from '../score-format';

interface SmallSetNoticeProps {
  rules: GameRules;
  selectedFieldSize: number;
}

/** Says before the game that the card set shrinks the field or counts toward no record. */
export function SmallSetNotice({ rules, selectedFieldSize }: SmallSetNoticeProps) {
  const { t } = useTranslation('karuta');
  const messages = [
    rules.fieldSize < selectedFieldSize && t('setup.shrunkField', { count: rules.fieldSize }),
    isSetTooSmallForRecords(rules) && describeSmallSetRule(rules.mode, t),
  ].filter(Boolean);
  return messages.length > 0 && <Notice message={messages.join('\n')} />;
}
