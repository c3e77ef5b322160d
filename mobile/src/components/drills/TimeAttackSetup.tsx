import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/hooks/usePreferences';
import { TIME_ATTACK_CHOICES } from '@/practice/drills/setup';
import { OptionGroup } from './OptionGroup';
import { SetupForm, type SetupProps } from './SetupForm';

export function TimeAttackSetup(props: SetupProps): ReactElement {
  const { t } = useTranslation();
  const { preferences, change } = usePreferences();
  const chosen = preferences.timeAttack;

  return (
    <SetupForm {...props} setup={{ mode: 'timeAttack', displaySec: null, ...chosen }}>
      <OptionGroup
        title={t('drills.answerTime')}
        options={TIME_ATTACK_CHOICES.answerSec}
        labelOf={(seconds) => t('common.seconds', { seconds })}
        value={chosen.answerSec}
        onChange={(answerSec) => change({ timeAttack: { ...chosen, answerSec } })}
      />
      <OptionGroup
        title={t('drills.order')}
        options={TIME_ATTACK_CHOICES.order}
        labelOf={(order) => t(`drills.orders.${order}`)}
        value={chosen.order}
        onChange={(order) => change({ timeAttack: { ...chosen, order } })}
      />
      <OptionGroup
        title={t('drills.count')}
        options={TIME_ATTACK_CHOICES.count}
        labelOf={(count) => (count === 'all' ? t('drills.all') : String(count))}
        value={chosen.count}
        onChange={(count) => change({ timeAttack: { ...chosen, count } })}
      />
    </SetupForm>
  );
}
