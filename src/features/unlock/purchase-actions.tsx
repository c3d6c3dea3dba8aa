import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { Spinner } from '../../ui/controls/spinner';
import { TextButton } from '../../ui/controls/text-button';
import { navigateBack } from '../../ui/screen/navigate-back';
import { spacing } from '../../ui/theme';
import type { PurchaseFlow } from './use-purchase-flow';

function PrimaryButton({ flow }: { flow: PurchaseFlow }) {
  const { t } = useTranslation(['unlock', 'common']);
  const { isUnlocked, product, attempt, reloadProduct, startAttempt } = flow;
  const runningAction = attempt?.status === 'loading' ? attempt.action : null;
  const retryProps = { label: t('common:retry'), icon: ArrowClockwiseIcon };

  if (isUnlocked) return <Button label={t('continue')} onPress={navigateBack} />;
  if (attempt?.status === 'unreachable' || attempt?.status === 'saveFailed') {
    return <Button {...retryProps} onPress={() => startAttempt(attempt.action)} />;
  }
  if (product.status === 'loading') {
    return <Button isBusy label={t('loadingPrice')} onPress={reloadProduct} />;
  }
  if (product.status !== 'available') {
    return <Button {...retryProps} isDisabled={runningAction !== null} onPress={reloadProduct} />;
  }
  return (
    <Button
      label={t('buy', { price: product.displayPrice })}
      isBusy={runningAction === 'purchase'}
      isDisabled={runningAction === 'restore'}
      onPress={() => startAttempt('purchase')}
    />
  );
}

interface PurchaseActionsProps {
  flow: PurchaseFlow;
  /** A link beside the restore button. */
  children: ReactNode;
}

export function PurchaseActions({ flow, children }: PurchaseActionsProps) {
  const { t } = useTranslation('unlock');
  const { attempt, startAttempt } = flow;
  const isRunning = attempt?.status === 'loading';
  return (
    <View style={styles.actions}>
      <PrimaryButton flow={flow} />
      <View style={styles.links}>
        <View style={styles.restore}>
          {isRunning && attempt.action === 'restore' && <Spinner label={t('restoring')} />}
          <TextButton
            label={t('restore')}
            isDisabled={isRunning}
            onPress={() => startAttempt('restore')}
          />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  restore: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
