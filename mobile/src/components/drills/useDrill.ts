import { useKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { usePracticeActions } from '@/hooks/usePracticeActions';
import { createDrillStore, type DrillPlan, type DrillState } from '@/stores/drill';

/** Runs a drill until it ends, its screen is left or covered, or the app goes to the background. */
export function useDrill(plan: DrillPlan): DrillState {
  const actions = usePracticeActions();
  const [store] = useState(() => createDrillStore(plan, actions));
  // A phone that locked itself during a long think would abandon the session.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useFocusEffect(
    useCallback(() => {
      const { keepTime, stop } = store.getState();
      keepTime();
      // `inactive` is only a banner or a call on top of the app, and ends nothing.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') stop();
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [store]),
  );

  return useStore(store);
}
