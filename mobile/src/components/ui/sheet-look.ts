import { colors, radii } from '@/configs/theme';

/** The props that give every bottom sheet the same handle, corners and spring. */
export const sheetLook = {
  // Left true, iOS reads the whole sheet as one element and its buttons cannot be reached.
  accessible: false,
  backgroundStyle: { borderRadius: radii.sheet, backgroundColor: colors.white },
  handleIndicatorStyle: { width: 40, height: 4, backgroundColor: colors.edge },
  animationConfigs: { damping: 50, stiffness: 300, mass: 1 },
};
