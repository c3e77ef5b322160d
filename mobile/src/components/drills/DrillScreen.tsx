import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layouts/StackScreen';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { isComplete } from '@/practice/drills/drill';
import type { DrillPlan } from '@/stores/drill';
import { DrillBoard } from './DrillBoard';
import { DrillProgress } from './DrillProgress';
import { useDrill } from './useDrill';

interface Props {
  plan: DrillPlan;
  /** The drill ended during its count-in, so it has no summary. */
  onCancel: () => void;
}

/** The Timed Board and the Flash Board. However a session ends, its summary takes their place. */
export function DrillScreen({ plan, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { drill, sessionId, answer, stop } = useDrill(plan);
  const [wantsToQuit, setWantsToQuit] = useState(false);
  const isOver = drill.phase === 'over';
  const isCancelled = isOver && sessionId === null;
  const isUnderWay = sessionId !== null && !isOver && !isComplete(drill);
  const back = isUnderWay ? () => setWantsToQuit(true) : stop;
  useAndroidBack(back);

  useEffect(() => {
    if (isCancelled) onCancel();
  }, [isCancelled, onCancel]);

  return (
    <StackScreen
      title={t(`common.modes.${drill.setup.mode}`)}
      actions={<DrillProgress drill={drill} />}
      background="gradient"
      onBack={back}
    >
      {!isCancelled && <DrillBoard plan={plan} drill={drill} onAnswer={answer} />}
      {isOver && sessionId !== null && <Redirect href={`/session/${sessionId}`} />}
      {isUnderWay && wantsToQuit && (
        <ConfirmDialog
          title={t('drills.quit.title')}
          message={t('drills.quit.message')}
          confirmLabel={t('drills.quit.confirm')}
          cancelLabel={t('drills.quit.cancel')}
          onConfirm={stop}
          onCancel={() => setWantsToQuit(false)}
        />
      )}
    </StackScreen>
  );
}
