import { useEffect, useState } from 'react';

import { useEntitlement } from '../../hooks/use-entitlement';
import { useExclusiveTask } from '../../hooks/use-exclusive-task';
import { useRestoreRequest } from '../../hooks/use-restore-request';
import type {
  ProductResult,
  PurchaseState,
  RestoreResult,
} from '../../services/purchase/purchase-service';
import { useServices } from '../../services/services';

type StoreAction = 'purchase' | 'restore';
type ProductState = PurchaseState<ProductResult>;

interface Attempt {
  action: StoreAction;
  status: PurchaseState<RestoreResult>['status'];
  /** The entitlement when the attempt started. */
  wasUnlocked: boolean;
}

export type NoticeStatus = Exclude<RestoreResult['status'], 'cancelled'>;
export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;

function getNoticeStatus(state: Attempt | ProductState | null): NoticeStatus | null {
  if (!state) return null;
  if (state.status === 'available') return state.isPending ? 'pending' : null;
  const { status } = state;
  return status === 'loading' || status === 'cancelled' ? null : status;
}

export function usePurchaseFlow() {
  const { haptics, purchase } = useServices();
  const { isUnlocked } = useEntitlement();
  const runExclusiveTask = useExclusiveTask();
  const [product, setProduct] = useState<ProductState>({ status: 'loading' });
  const [lastAttempt, setLastAttempt] = useState<Attempt | null>(null);

  const needsProduct = !isUnlocked && product.status === 'loading';
  useEffect(() => {
    if (needsProduct) void purchase.fetchProduct().then(setProduct);
  }, [needsProduct, purchase]);

  function reloadProduct() {
    setLastAttempt(null);
    setProduct({ status: 'loading' });
  }

  function startAttempt(action: StoreAction) {
    runExclusiveTask(async () => {
      if (product.status !== 'available') reloadProduct();
      setLastAttempt({ action, status: 'loading', wasUnlocked: isUnlocked });
      const { status } = await purchase[action]();
      setLastAttempt({ action, status, wasUnlocked: isUnlocked });
      if (status === 'owned') haptics.playEffect('success');
    });
  }

  useRestoreRequest(() => startAttempt('restore'));

  // A late success arrives only as a saved entitlement, which supersedes the attempt's result.
  const attempt = lastAttempt?.wasUnlocked === isUnlocked ? lastAttempt : null;
  const noticeStatus = getNoticeStatus(isUnlocked ? attempt : (attempt ?? product));

  return { isUnlocked, product, attempt, noticeStatus, reloadProduct, startAttempt };
}
