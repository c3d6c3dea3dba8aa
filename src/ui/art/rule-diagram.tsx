import { RULES } from '../../content/images';
import { Illustration } from './illustration';

const ASPECT_RATIOS: Record<keyof typeof RULES, number> = {
  'monk-flip-monk': 8 / 5,
  'monk-flip-nobleman': 8 / 5,
  'monk-flip-princess': 8 / 5,
  'monk-flip-table': 4 / 3,
  'scattered-play': 4 / 3,
  'send-card': 8 / 5,
  'two-team-play': 4 / 3,
};

export function RuleDiagram({ name, label }: { name: keyof typeof RULES; label?: string }) {
  return (
    <Illustration
      source={RULES[name]}
      label={label}
      style={{ width: '100%', aspectRatio: ASPECT_RATIOS[name] }}
    />
  );
}
