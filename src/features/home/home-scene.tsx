import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCENES } from '../../content/images';
import type { SceneName } from '../../domain/home/scene';
import { Illustration } from '../../ui/art/illustration';
import { useLayout } from '../../ui/layout/use-layout';
import { SCENE_GROUND_Y, SCENE_HEIGHT, useHomeLayout } from './use-home-layout';

/** The top color of each scene, which extends the sky when large text needs more height. */
const SKY_COLORS = {
  spring: '#F9E0DE',
  summer: '#CFE6EC',
  autumn: '#F3E2BE',
  winter: '#D6DEE8',
  'new-year': '#F8D9C4',
};

interface HomeSceneProps {
  sceneName: SceneName;
  children: ReactNode;
}

export function HomeScene({ sceneName, children }: HomeSceneProps) {
  const { t } = useTranslation('home');
  const insets = useSafeAreaInsets();
  const { sceneFormat, sceneScale } = useHomeLayout();
  const { isLandscapePhone } = useLayout();
  const sky = {
    // A phone in landscape crops the sky, so that the main button shows without scrolling.
    minHeight: isLandscapePhone ? 0 : SCENE_GROUND_Y * sceneScale,
    paddingTop: insets.top,
    backgroundColor: SKY_COLORS[sceneName],
  };
  const imageFrame = {
    height: SCENE_HEIGHT * sceneScale,
    bottom: (SCENE_GROUND_Y - SCENE_HEIGHT) * sceneScale,
  };

  return (
    <View style={[styles.scene, sky]}>
      <Illustration
        source={SCENES[`${sceneName}${sceneFormat.imageSuffix}`]}
        label={sceneName === 'new-year' ? t('newYearDecoration') : undefined}
        contentFit="fill"
        style={[styles.image, imageFrame]}
      />
      {children}
    </View>
  );
}

/** Keeps scrolled content from showing through the status bar. */
export function StatusBarBackground({ sceneName }: { sceneName: SceneName }) {
  const skyColor = SKY_COLORS[sceneName];
  return (
    <LinearGradient
      colors={[skyColor, `${skyColor}00`]}
      locations={[0.8, 1]}
      style={[styles.statusBar, { height: useSafeAreaInsets().top }]}
    />
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, justifyContent: 'space-between' },
  image: { position: 'absolute', right: 0, left: 0 },
  statusBar: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
