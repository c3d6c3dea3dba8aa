import { useTranslation } from 'react-i18next';

import { useLayout } from '../../ui/layout/use-layout';
import { RabbitHint } from '../../ui/surfaces/rabbit-hint';
import { PhraseText } from '../../ui/text/phrase-text';

export function WritingHint({ kind }: { kind: 'bug' | 'request' }) {
  const { t } = useTranslation('feedback');
  const { isWide, isShort, isNarrowForText } = useLayout();
  const fullHeight = isWide ? 200 : 120;
  return (
    <RabbitHint
      pose={kind === 'bug' ? 'thinking' : 'greeting'}
      rabbitHeight={isShort || isNarrowForText ? 64 : fullHeight}
    >
      <PhraseText size={15}>{t(`hints.${kind}`)}</PhraseText>
    </RabbitHint>
  );
}
