import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { Sheet } from '../../ui/screen/sheet';

export type DestructiveAction = 'discard' | 'delete';

interface ConfirmationSheetProps {
  action: DestructiveAction;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({ action, onConfirm, onCancel }: ConfirmationSheetProps) {
  const { t } = useTranslation('cardSets');
  return (
    <Sheet
      pose="thinking"
      title={t(`${action}.title`)}
      message={t(`${action}.message`)}
      onClose={onCancel}
    >
      <Button label={t(`${action}.cancel`)} onPress={onCancel} />
      <Button variant="secondary" label={t(`${action}.confirm`)} onPress={onConfirm} />
    </Sheet>
  );
}
