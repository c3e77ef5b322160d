import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sheetLook } from '@/components/ui/sheet-look';
import { ButtonRow } from '../ButtonRow';

interface Props {
  /** Follows the sheet's top edge, and sinks off the screen when the sheet closes. */
  top: SharedValue<number>;
  /** The most of the screen's height that it may take. */
  maxShare: number;
  actions: ReactNode;
  children: ReactNode;
}

/** As tall as its content. Past its limit the content scrolls, and the actions stay in reach. */
export function ResultSheet({ top, maxShare, actions, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => () => top.set(withTiming(height)), [top, height]);

  return (
    <BottomSheet
      {...sheetLook}
      animatedPosition={top}
      enableContentPanningGesture={false}
      handleComponent={null}
    >
      <BottomSheetView>
        <View style={{ maxHeight: maxShare * height + insets.bottom }}>
          <ScrollView
            persistentScrollbar
            alwaysBounceVertical={false}
            className="mt-2"
            contentContainerClassName="gap-2 px-4 pb-2"
          >
            {children}
          </ScrollView>
          <View className="border-t border-line pt-1">
            <ButtonRow>{actions}</ButtonRow>
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
