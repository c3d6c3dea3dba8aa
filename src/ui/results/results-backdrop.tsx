import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Decoration } from '../art/decoration';
import { Mist } from '../art/mist';
import { colors } from '../theme';
import { FallingPetals } from './falling-petals';

/** The `backdrop` of a results screen: gold with petals for a success, and a calm blue otherwise. */
export function ResultsBackdrop({ isCelebration }: { isCelebration: boolean }) {
  const color = isCelebration ? colors.accentMuted : colors.secondaryMuted;
  return (
    <LinearGradient colors={[color, `${color}00`]} style={styles.gradient}>
      {isCelebration && (
        <>
          <Mist style={styles.rightMist} />
          <Mist style={styles.leftMist} />
          <Decoration name="gold-flecks" width={200} style={styles.leftFlecks} />
          <Decoration name="gold-flecks" width={160} style={styles.rightFlecks} />
          <FallingPetals />
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, right: 0, left: 0, height: 340 },
  rightMist: { top: 110, right: -56 },
  leftMist: { top: 250, left: -70 },
  leftFlecks: { position: 'absolute', top: 56, left: '3%' },
  rightFlecks: { position: 'absolute', top: 70, right: '3%' },
});
