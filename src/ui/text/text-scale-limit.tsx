import type { ReactNode } from 'react';

import { TextScaleContext, useTextScale } from './text-scale';

interface TextScaleLimitProps {
  maxScale: number;
  children: ReactNode;
}

/** For an area that does not scroll, whose larger text would leave no room for the content. */
export function TextScaleLimit({ maxScale, children }: TextScaleLimitProps) {
  return <TextScaleContext value={Math.min(useTextScale(), maxScale)}>{children}</TextScaleContext>;
}
