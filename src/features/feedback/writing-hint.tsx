import { useTranslation } from 'react-i18next';

import { useLayout } from '../../ui/layout/use-layout';
import { RabbitHint } from '../../ui/surfaces/rabbit-hint';
import { PhraseText } from '../../ui/text/phrase-text';

export function WritingHint({ kind }: { kind: 'bug' | 'request' }) {
  const { t } = useTranslation('feedback');
  const { isShort, isNarrowForText } = useLayout();
  return (
    <RabbitHint
      pose={kind === 'bug' ? 'thinking' : 'greeting'}
      rabbitHeight={isShort || isNarrowForText ? 64 : 120}
    >
      <PhraseText size={15}>{t(`hints.${kind}`)}</PhraseText>
    </RabbitHint>
  );
}
