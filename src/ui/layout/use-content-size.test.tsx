import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { setWindow } from '../../../test/window';
import { CoveredEdgeContext } from './covered-edge';
import { useContentSize } from './use-content-size';

test.each([
  { rule: 'split at the fold', width: 840, sideInset: 0, expected: [296, 384] },
  { rule: 'are equal on a tablet', width: 1180, sideInset: 0, expected: [504, 504] },
  { rule: 'are equal in a narrow window', width: 680, sideInset: 0, expected: [260, 260] },
  { rule: 'exclude the side insets', width: 844, sideInset: 47, expected: [295, 295] },
])('the columns beside the side rail $rule', async ({ width, sideInset, expected }) => {
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: sideInset, right: sideInset }}>
        <CoveredEdgeContext value="left">{children}</CoveredEdgeContext>
      </SafeAreaInsetsContext>
    );
  }
  await setWindow({ width, height: 700 });
  const { result } = await renderHook(useContentSize, { wrapper: Wrapper });
  expect([result.current.columnWidth, result.current.endColumnWidth]).toEqual(expected);
});
