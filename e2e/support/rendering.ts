import type { Page } from '@playwright/test';

/** Waits for the layout, the finite animations and the images of the visible screen. */
export async function waitUntilRendered(page: Page): Promise<void> {
  // A resize takes one frame to reach React, and `onLayout` takes up to two more.
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  });
  await page.waitForFunction(() => {
    // A lazy image far below the viewport would never complete.
    for (const image of document.images) image.loading = 'eager';
    const isAnimating = document
      .getAnimations()
      .some(
        (animation) =>
          animation.playState === 'running' &&
          animation.effect?.getTiming().iterations !== Infinity,
      );
    const isLoadingImage = [...document.images].some(
      (image) => !image.complete && image.checkVisibility(),
    );
    return !isAnimating && !isLoadingImage;
  });
}
