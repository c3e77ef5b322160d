import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StackScreen } from '@/components/layouts/StackScreen';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { PieceStyleButton } from './PieceStyleButton';

/** iOS would take a piece dragged to the right for a swipe back, and lose the attempt. */
const NO_BACK_SWIPE = { gestureEnabled: false };

interface Props {
  title: string;
  /** Says which problem this is, at the right of the header. */
  tag?: { text: string; spoken?: string };
  hasBoard?: boolean;
  children: ReactNode;
}

export function ProblemFrame({ title, tag, hasBoard = false, children }: Props): ReactElement {
  const pill = tag && (
    <View className="rounded-full bg-primary-tint px-3 py-1">
      <Text
        variant="label"
        color="primary"
        aria-label={tag.spoken}
        maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
      >
        {tag.text}
      </Text>
    </View>
  );
  const actions = (
    <>
      {hasBoard && <PieceStyleButton />}
      {pill}
    </>
  );
  return (
    <StackScreen title={title} background="gradient" actions={actions}>
      <Stack.Screen options={NO_BACK_SWIPE} />
      {children}
    </StackScreen>
  );
}
