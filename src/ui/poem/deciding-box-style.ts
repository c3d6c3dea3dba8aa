import { colors } from '../theme';

export const DECIDING_BOX_STYLE = {
  backgroundColor: colors.primaryMuted,
  borderColor: `${colors.primary}59`,
  borderWidth: 1,
  borderRadius: 6,
};
