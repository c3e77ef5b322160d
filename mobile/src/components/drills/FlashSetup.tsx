import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/hooks/usePreferences';
import { FLASH_CHOICES, FLASH_DRAW } from '@/practice/drills/setup';
import { OptionGroup } from './OptionGroup';
import { SetupForm, type SetupProps } from './SetupForm';

export function FlashSetup(props: SetupProps): ReactElement {
  const { t } = useTranslation();
  const { preferences, change } = usePreferences();
  const chosen = preferences.flash;

  return (
    <SetupForm {...props} setup={{ mode: 'flash', ...FLASH_DRAW, ...chosen }}>
      <OptionGroup
        title={t('drills.displayTime')}
        options={FLASH_CHOICES.displaySec}
        labelOf={(seconds) => t('common.seconds', { seconds })}
        value={chosen.displaySec}
        onChange={(displaySec) => change({ flash: { ...chosen, displaySec } })}
      />
      <OptionGroup
        title={t('drills.countdown')}
        options={FLASH_CHOICES.answerSec}
        labelOf={(seconds) => t('common.seconds', { seconds })}
        value={chosen.answerSec}
        onChange={(answerSec) => change({ flash: { ...chosen, answerSec } })}
      />
    </SetupForm>
  );
}
