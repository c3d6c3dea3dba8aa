import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';

/** Positions in the SVG units of `art/scenes`. */
const SCENE_FORMATS = {
  regular: {
    imageSuffix: '',
    width: 390,
    branchLeft: 214,
    rabbitCenterX: 93,
    rabbitHeight: 190,
    bubbleLeft: 174,
    bubbleRight: 374,
    fontMultiplier: 1,
  },
  wide: {
    imageSuffix: '-wide',
    width: 720,
    branchLeft: 544,
    rabbitCenterX: 188,
    rabbitHeight: 216,
    bubbleLeft: 322,
    bubbleRight: 584,
    fontMultiplier: 1.15,
  },
} as const;
export const SCENE_HEIGHT = 340;
/** The rabbit stands here, on the top edge of the panels. */
export const SCENE_GROUND_Y = 301;

const MIN_TWO_PANE_WIDTH = 760;

export function useHomeLayout() {
  const { width, height, isWide } = useLayout();
  const rightInset = useSafeAreaInsets().right;
  const sceneWidth = useContentSize().safeWidth + rightInset;

  const regularSceneHeight = (SCENE_GROUND_Y * sceneWidth) / SCENE_FORMATS.regular.width;
  const sceneFormat =
    isWide && regularSceneHeight > height / 2 ? SCENE_FORMATS.wide : SCENE_FORMATS.regular;

  return {
    sceneFormat,
    /** The dp per SVG unit of the scene. */
    sceneScale: sceneWidth / sceneFormat.width,
    /** The scene covers this safe-area inset, and its content stays out of it. */
    rightInset,
    hasTwoPanes: width >= MIN_TWO_PANE_WIDTH && width > height,
  };
}
