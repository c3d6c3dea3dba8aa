import type { Icon as IconGlyph } from 'phosphor-react-native';

import { colors, type ColorName } from '../theme';

export type { IconGlyph };

const FIXED_SIZE_STYLE = { flexShrink: 0 };

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ glyph: Glyph, color = 'text', size = 22, isFilled = false }: IconProps) {
  return (
    <Glyph
      color={colors[color]}
      size={size}
      weight={isFilled ? 'fill' : 'bold'}
      style={FIXED_SIZE_STYLE}
    />
  );
}
