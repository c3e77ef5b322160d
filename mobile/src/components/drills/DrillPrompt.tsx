import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import type { Drill } from '@/practice/drills/drill';
import { Countdown } from './Countdown';
import { ResultBanner } from './ResultBanner';

interface Props {
  drill: Drill;
  instruction: string;
}

/** The card above the board. Its height is fixed, so the board never moves under a finger. */
export function DrillPrompt({ drill, instruction }: Props): ReactElement {
  const { t } = useTranslation();
  const { phase, deadline, index, outcomes, setup } = drill;
  const isTimed = phase === 'display' || phase === 'answer';
  const task = isTimed && setup.mode === 'flash' ? t(`drills.flashTasks.${phase}`) : undefined;

  useEffect(() => {
    if (isTimed)
      AccessibilityInfo.announceForAccessibility(task ? `${instruction}. ${task}` : instruction);
  }, [isTimed, instruction, task]);

  return (
    <View className={setup.mode === 'flash' ? 'm-2 h-20' : 'm-2 h-16'}>
      {isTimed && (
        <Countdown
          key={deadline}
          instruction={instruction}
          task={task}
          deadline={deadline}
          isDisplay={phase === 'display'}
        />
      )}
      {phase === 'verdict' && <ResultBanner {...outcomes[index]} />}
    </View>
  );
}
