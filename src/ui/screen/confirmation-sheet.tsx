import { Button } from '../controls/button';
import { Sheet } from './sheet';

interface ConfirmationActionsProps {
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Cancel is primary and last, so that the second tap of a double tap discards nothing. */
export function ConfirmationActions({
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

/** Asks before an action that discards the user's data. */
export function ConfirmationSheet({ title, message, ...actionProps }: ConfirmationSheetProps) {
  return (
    <Sheet pose="thinking" title={title} message={message} onClose={actionProps.onCancel}>
      <ConfirmationActions {...actionProps} />
    </Sheet>
  );
}
