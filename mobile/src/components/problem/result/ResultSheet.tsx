import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sheetLook } from '@/components/ui/sheet-look';
import { ButtonRow } from '../ButtonRow';

/** The verdict, the move list, two lines of explanation and the buttons. */
const MIN_RESTING_HEIGHT = 256;
const RESTING_SHARE = 0.34;

/** The sheet remounts a footer component that changes, so the buttons reach ours by context. */
const ActionsContext = createContext<ReactNode>(null);

function Actions(props: BottomSheetFooterProps): ReactElement {
  return (
    <BottomSheetFooter {...props}>
      <View className="border-t border-line bg-white pt-1">
        <ButtonRow>{use(ActionsContext)}</ButtonRow>
      </View>
    </BottomSheetFooter>
  );
}

interface Props {
  /** Follows the sheet's top edge. */
  top: SharedValue<number>;
  actions: ReactNode;
  children: ReactNode;
}

/** It rests low enough to leave the board in view, and pulls up to show a long explanation. */
export function ResultSheet({ top, actions, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const restingHeight = Math.max(MIN_RESTING_HEIGHT, RESTING_SHARE * height) + insets.bottom;
  return (
    <ActionsContext value={actions}>
      <BottomSheet
        {...sheetLook}
        snapPoints={[restingHeight]}
        animatedPosition={top}
        handleStyle={{ paddingTop: 8, paddingBottom: 2 }}
        footerComponent={Actions}
      >
        <BottomSheetScrollView enableFooterMarginAdjustment>
          <View className="gap-2 px-4 pb-3">{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ActionsContext>
  );
}
