import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXTURES } from '../../content/images';
import { createRange } from '../../domain/arrays';
import { DeferredContent } from '../layout/deferred-content';
import { Illustration } from './illustration';
import { TEXTURE_SIZES } from './texture-sizes';

interface TextureProps {
  name: keyof typeof TEXTURES;
  /** A strip repeats only horizontally. */
  isStrip?: boolean;
}

function TextureTiles({ name, isStrip = false }: TextureProps) {
  const windowSize = useWindowDimensions();
  const { width, height } = TEXTURE_SIZES[name];
  const columnCount = Math.ceil(windowSize.width / width);
  const rowCount = isStrip ? 1 : Math.ceil(windowSize.height / height);

  return (
    <View style={styles.texture}>
      {createRange(columnCount * rowCount).map((index) => {
        const left = (index % columnCount) * width;
        const top = Math.floor(index / columnCount) * height;
        return (
          <Illustration
            key={index}
            source={TEXTURES[name]}
            contentFit="fill"
            style={{ position: 'absolute', left, top, width, height }}
          />
        );
      })}
    </View>
  );
}

/**
 * Fills its parent, up to the size of the window, with a repeating pattern. The parent's color
 * stands in for it in the first frame, as it does while an image decodes.
 */
export const Texture = memo(function Texture(props: TextureProps) {
  return (
    <DeferredContent>
      <TextureTiles {...props} />
    </DeferredContent>
  );
});

const styles = StyleSheet.create({
  texture: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
