import type { ErrorCode } from 'expo-iap';

type StoreErrorCode = `${ErrorCode}`;

const ERROR_CLASSES = [
  { status: 'cancelled', codes: ['user-cancelled'] },
  { status: 'pending', codes: ['deferred-payment', 'pending'] },
  {
    status: 'unavailable',
    codes: [
      'iap-not-available',
      'billing-unavailable',
      'item-unavailable',
      'sku-not-found',
      'feature-not-supported',
      'developer-error',
    ],
  },
  {
    status: 'rejected',
    codes: [
      'purchase-error',
      'user-error',
      'transaction-validation-failed',
      'purchase-verification-failed',
    ],
  },
] as const satisfies { status: string; codes: StoreErrorCode[] }[];

export function createStoreError(code: StoreErrorCode, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Error events are plain objects, so `instanceof Error` would miss them. */
export function hasErrorCode(error: unknown, code: StoreErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Network, service and backend errors, and any code not listed, are `unreachable`. */
export function convertErrorToResult(error: unknown) {
  const errorClass = ERROR_CLASSES.find(({ codes }) =>
    codes.some((code) => hasErrorCode(error, code)),
  );
  return { status: errorClass?.status ?? 'unreachable' } as const;
}
