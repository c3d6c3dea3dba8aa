import type { HapticEffect, HapticsService } from '../../src/services/device/haptics-service';

export function createFakeHapticsService(): HapticsService & { playedEffects: HapticEffect[] } {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => void playedEffects.push(effect) };
}
