export type HapticEffect = 'light' | 'medium' | 'heavy' | 'success' | 'warning';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}
