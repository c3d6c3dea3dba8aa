import { memo } from 'react';

import { getAvatarImage } from '../../content/images';
import type { Poem } from '../../domain/poem';
import { Illustration } from '../art/illustration';

/** The poet's face in a circle. Unlike the portrait, it reveals nothing about the poem. */
export const PoetAvatar = memo(function PoetAvatar({ poem, size }: { poem: Poem; size: number }) {
  return (
    <Illustration
      source={getAvatarImage(poem.number)}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
});
