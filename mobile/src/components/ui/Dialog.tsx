import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/configs/theme';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called for Android's back button. A tap outside does nothing, so it loses no typed text. */
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. It stays above the keyboard and scrolls when it must. */
export function Dialog({ title, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
        <View
          className="flex-1 items-center justify-center"
          style={{
            paddingTop: insets.top + sizes.gutter,
            paddingBottom: insets.bottom + sizes.gutter,
          }}
        >
          <View
            aria-modal
            onAccessibilityEscape={onClose}
            className="w-[85%] max-w-[400px] shrink rounded-card bg-white"
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
              <Text role="heading" variant="section" color="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
