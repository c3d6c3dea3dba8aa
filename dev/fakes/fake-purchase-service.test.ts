import { createFakePurchaseService } from './fake-purchase-service';

afterEach(() => jest.useRealTimers());

test('restore finds the product only after it is purchased', async () => {
  const service = createFakePurchaseService();
  service.start({ isOwned: () => false, saveOwnership: jest.fn() });
  expect(await service.restore()).toEqual({ status: 'nothingToRestore' });

  await service.purchase();
  expect(await service.restore()).toEqual({
    status: 'owned',
    ownership: { productId: 'full_unlock', owned: true },
  });
});

test('the loading outcome resolves unreachable at 20 s and no sooner', async () => {
  jest.useFakeTimers();
  const receiveResult = jest.fn();
  void createFakePurchaseService({ restore: 'loading' }).restore().then(receiveResult);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(receiveResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(receiveResult).toHaveBeenCalledWith({ status: 'unreachable' });
});
