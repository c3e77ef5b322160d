import type { DrillMode } from '@atamakin/models';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { DrillPlan } from '@/stores/drill';
import { DrillScreen } from './DrillScreen';
import { SetupScreen } from './SetupScreen';

/** A drill shares its setup's route, so that no link can open one that was never set up. */
function DrillFlow({ mode }: { mode: DrillMode }): ReactElement {
  const [plan, setPlan] = useState<DrillPlan | null>(null);
  return (
    <>
      {/* On iOS, dragging a piece to the right would otherwise swipe the drill away. */}
      <Stack.Screen options={{ gestureEnabled: plan === null }} />
      {plan ? (
        <DrillScreen plan={plan} onCancel={() => setPlan(null)} />
      ) : (
        <SetupScreen mode={mode} onStart={setPlan} />
      )}
    </>
  );
}

export function TimeAttackFlow(): ReactElement {
  return <DrillFlow mode="timeAttack" />;
}

export function FlashFlow(): ReactElement {
  return <DrillFlow mode="flash" />;
}
