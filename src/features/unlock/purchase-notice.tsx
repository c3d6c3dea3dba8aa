import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useTranslation } from 'react-i18next';

import type { IconGlyph } from '../../ui/controls/icon';
import { Notice } from '../../ui/surfaces/notice';
import type { NoticeStatus } from './use-purchase-flow';

const ICONS: Partial<Record<NoticeStatus, IconGlyph>> = {
  owned: CheckCircleIcon,
  pending: HourglassMediumIcon,
  unreachable: CloudSlashIcon,
};

interface PurchaseNoticeProps {
  status: NoticeStatus;
  isUnlocked: boolean;
}

export function PurchaseNotice({ status, isUnlocked }: PurchaseNoticeProps) {
  const { t } = useTranslation('unlock');
  const isFailureForOwner = isUnlocked && status !== 'owned';
  return (
    <Notice
      isAlert
      icon={ICONS[status]}
      title={t(`notices.${status}.title`)}
      message={t(isFailureForOwner ? 'staysUnlocked' : `notices.${status}.message`)}
    />
  );
}
