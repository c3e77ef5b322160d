import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from './ButtonRow';
import type { Hint } from './useHint';

interface Props {
  hint: Hint;
  onGiveUp: () => void;
}

/** Hint is where the Result's Next was, so a double tap on Next cannot give a problem up. */
export function HelpButtons({ hint, onGiveUp }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('problem.showSolution')}
        icon={Eye}
        variant="light"
        size="compact"
        onPress={onGiveUp}
        className="flex-1"
      />
      <Button
        label={t(`problem.${hint.offer}`)}
        icon={Lightbulb}
        variant="light"
        size="compact"
        onPress={hint.ask}
        className="flex-1"
      />
    </ButtonRow>
  );
}
