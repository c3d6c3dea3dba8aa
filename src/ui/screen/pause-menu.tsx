import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/button';
import { useLayout } from '../layout/use-layout';
import { ListPanel } from '../surfaces/panel';
import { FeedbackRows } from './feedback-links';
import { HeaderButton } from './header';

export function PauseButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <HeaderButton label={t('pause')} icon={PauseIcon} onPress={onPress} />;
}

interface PauseMenuProps {
  /** The card that the user can report, or null while there is none. */
  poemNumber: number | null;
  resumeLabel: string;
  quitLabel: string;
  onResume: () => void;
  onQuit: () => void;
  /** Rows above the feedback rows. */
  children?: ReactNode;
}

/** The content of a pause sheet. Where the sheet may scroll, the buttons come first. */
export function PauseMenu({
  poemNumber,
  resumeLabel,
  quitLabel,
  onResume,
  onQuit,
  children,
}: PauseMenuProps) {
  const { isShort, isNarrowForText } = useLayout();
  const showsButtonsFirst = isShort || isNarrowForText;
  const rows = (
    <ListPanel>
      {children}
      <FeedbackRows poemNumber={poemNumber} />
    </ListPanel>
  );
  return (
    <>
      {!showsButtonsFirst && rows}
      <Button label={resumeLabel} icon={PlayIcon} isIconFilled onPress={onResume} />
      <Button variant="secondary" label={quitLabel} onPress={onQuit} />
      {showsButtonsFirst && rows}
    </>
  );
}
