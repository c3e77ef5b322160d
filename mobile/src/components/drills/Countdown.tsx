import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { CountdownBar } from './CountdownBar';
import { SecondsLeft } from './SecondsLeft';

const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: FIXED_SPACE_FONT_SCALE,
};

interface Props {
  instruction: string;
  /** What to do now, beneath the instruction. */
  task?: string;
  deadline: number;
  /** Flash's time to look, which costs nothing when it runs out. */
  isDisplay: boolean;
}

export function Countdown({ instruction, task, deadline, isDisplay }: Props): ReactElement {
  return (
    <View className="flex-1 rounded-card bg-white px-4 pb-3 pt-0.5">
      <View className="flex-1 flex-row items-center gap-3">
        <View className="flex-1">
          <Text {...ONE_LINE} variant={task ? 'button' : 'section'} color="heading">
            {instruction}
          </Text>
          {task && (
            <Text {...ONE_LINE} variant="label" color={isDisplay ? 'violet' : 'correct'}>
              {task}
            </Text>
          )}
        </View>
        <SecondsLeft deadline={deadline} />
      </View>
      <CountdownBar deadline={deadline} warns={!isDisplay} />
    </View>
  );
}
