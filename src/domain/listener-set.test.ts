import { createListenerSet } from './listener-set';

test('a listener that subscribes during a notification receives only the next one', () => {
  const { subscribe, notifyListeners } = createListenerSet();
  const listener = jest.fn();
  subscribe(() => subscribe(listener));
  notifyListeners();
  notifyListeners();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a listener that is unsubscribed during a notification is not called', () => {
  const { subscribe, notifyListeners } = createListenerSet();
  const listener = jest.fn();
  subscribe(() => unsubscribe());
  const unsubscribe = subscribe(listener);
  notifyListeners();
  expect(listener).not.toHaveBeenCalled();
});
