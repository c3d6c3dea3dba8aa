import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../controls/icon';
import { LinkRow } from '../controls/list-row';
import { TextButton } from '../controls/text-button';
import { Divider } from '../surfaces/panel';
import { HeaderButton } from './header';

interface FeedbackLinkProps {
  /** The card that the user can report, or null while there is none. */
  poemNumber: number | null;
}

/** With a `poemNumber` the form starts as a card error; the user can change it to any kind. */
function openFeedbackForm(poemNumber: number | null, hidesPoem = false): void {
  const query = `poemNumber=${poemNumber}${hidesPoem ? '&hidesPoem=true' : ''}`;
  router.navigate(poemNumber === null ? '/feedback' : `/feedback?${query}`);
}

interface ReportCardButtonProps {
  poemNumber: number;
  /** Omits the form's preview of the poem, which would reveal the answer to a question. */
  hidesPoem?: boolean;
}

export const ReportCardButton = memo(function ReportCardButton({
  poemNumber,
  hidesPoem,
}: ReportCardButtonProps) {
  const { t } = useTranslation();
  return (
    <TextButton
      variant="subtle"
      icon={FlagIcon}
      label={t('reportCardError')}
      onPress={() => openFeedbackForm(poemNumber, hidesPoem)}
    />
  );
});

export function FeedbackHeaderButton({ poemNumber }: FeedbackLinkProps) {
  const { t } = useTranslation();
  return (
    <HeaderButton
      icon={poemNumber === null ? EnvelopeSimpleIcon : FlagIcon}
      label={t(poemNumber === null ? 'sendFeedback' : 'reportCardError')}
      onPress={() => openFeedbackForm(poemNumber)}
    />
  );
}

/** Rows for the `ListPanel` of a pause sheet. */
export function FeedbackRows({ poemNumber }: FeedbackLinkProps) {
  const { t } = useTranslation();
  return (
    <>
      {poemNumber !== null && (
        <>
          <LinkRow
            title={t('reportCardError')}
            leading={<Icon glyph={FlagIcon} color="secondary" />}
            onPress={() => openFeedbackForm(poemNumber)}
          />
          <Divider />
        </>
      )}
      <LinkRow
        title={t('sendFeedback')}
        leading={<Icon glyph={EnvelopeSimpleIcon} color="secondary" />}
        onPress={() => openFeedbackForm(null)}
      />
    </>
  );
}
