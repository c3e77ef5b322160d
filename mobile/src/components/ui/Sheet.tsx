import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/configs/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { IconButton } from './IconButton';
import { sheetLook } from './sheet-look';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** A sheet of choices over a dimmed screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useAndroidBack(onClose);

  useEffect(() => {
    sheet.current?.present();
  }, []);

  return (
    <BottomSheetModal
      {...sheetLook}
      ref={sheet}
      backdropComponent={Backdrop}
      maxDynamicContentSize={0.8 * height}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className="gap-2 px-4"
          style={{ paddingBottom: insets.bottom + sizes.gutter }}
        >
          <View className="flex-row items-center">
            <Text role="heading" variant="section" color="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
