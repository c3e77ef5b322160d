import type { ReactElement } from 'react';
import { View } from 'react-native';

function Background(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-white" />;
}

function Handle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-edge" />;
}

/** The props that give every bottom sheet the same handle, corners and spring. */
export const sheetLook = {
  // Left true, iOS reads the whole sheet as one element and its buttons cannot be reached.
  accessible: false,
  // The library's own are read out as an adjustable "Bottom Sheet", in any language.
  backgroundComponent: Background,
  handleComponent: Handle,
  animationConfigs: { damping: 50, stiffness: 300, mass: 1 },
};
