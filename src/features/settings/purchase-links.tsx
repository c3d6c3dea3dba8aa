import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '../../hooks/use-entitlement';
import { requestRestore } from '../../hooks/use-restore-request';
import { Icon } from '../../ui/controls/icon';
import { LinkRow, ListRow } from '../../ui/controls/list-row';
import { TitledPanel } from './titled-panel';

export function PurchaseLinks() {
  const { t } = useTranslation('settings');
  const { isUnlocked } = useEntitlement();
  return (
    <TitledPanel title={t('sections.purchase')}>
      {isUnlocked ? (
        <ListRow
          title={t('purchase.unlocked')}
          subtitle={t('purchase.thanks')}
          leading={<Icon glyph={CheckCircleIcon} color="success" isFilled />}
        />
      ) : (
        <LinkRow
          title={t('purchase.unlock')}
          subtitle={t('purchase.oneTime')}
          leading={<Icon glyph={LockKeyIcon} color="secondary" isFilled />}
          onPress={() => router.navigate('/unlock')}
        />
      )}
      <LinkRow
        title={t('purchase.restore')}
        leading={<Icon glyph={ArrowCounterClockwiseIcon} color="secondary" />}
        onPress={requestRestore}
      />
    </TitledPanel>
  );
}
