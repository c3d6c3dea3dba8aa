import { Image, type ImageProps } from 'expo-image';

interface IllustrationProps extends Pick<ImageProps, 'style' | 'contentFit' | 'testID'> {
  /** An image from `src/content/images.ts`. */
  source: number;
  /** Without a label, a screen reader skips the image. */
  label?: string;
}

export function Illustration({ label, contentFit = 'contain', ...imageProps }: IllustrationProps) {
  return (
    <Image
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      contentFit={contentFit}
      cachePolicy="memory"
      {...imageProps}
    />
  );
}
