import type { ComponentProps } from 'react';

import { Button } from '../controls/button';
import { Sheet } from './sheet';

interface ConfirmationActionsProps {
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Cancel is primary and last, so that the second tap of a double tap discards nothing. */
function ConfirmationActions({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmationActionsProps) {
  return (
    <>
      <Button variant="secondary" label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel} onPress={onCancel} />
    </>
  );
}

interface ConfirmationSheetProps extends ConfirmationActionsProps {
  title: string;
  message: string;
}

/** For the confirming step of a flow that keeps one `Sheet` mounted. */
export function getConfirmationSheetProps({
  title,
  message,
  ...actionProps
}: ConfirmationSheetProps): ComponentProps<typeof Sheet> {
  return {
    pose: 'thinking',
    title,
    message,
    onClose: actionProps.onCancel,
    children: <ConfirmationActions {...actionProps} />,
  };
}

/** Asks before an action that discards the user's data. */
export function ConfirmationSheet(props: ConfirmationSheetProps) {
  return <Sheet {...getConfirmationSheetProps(props)} />;
}
