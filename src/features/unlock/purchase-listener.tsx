import { useEffect } from 'react';

import { readIsUnlocked, writeFullUnlock } from '../../db/entitlement';
import { useRecordStore } from '../../hooks/use-record-store';
import { useServices } from '../../services/services';

/**
 * Saves each verified purchase, whichever screen is open. Mount it before the screens, because
 * `purchase.start` must precede their calls.
 */
export function PurchaseListener() {
  const { clock, purchase } = useServices();
  const store = useRecordStore();

  useEffect(
    () =>
      purchase.start({
        isOwned: () => store.runQuery(readIsUnlocked),
        saveOwnership: () =>
          store.runTransaction((database) => writeFullUnlock(database, clock.getCurrentTime())),
      }),
    [clock, purchase, store],
  );

  return null;
}
