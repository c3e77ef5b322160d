import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { usePreferences } from '@/hooks/usePreferences';
import { useSettings } from '@/hooks/useSettings';
import { SwitchRow } from './SwitchRow';

export function BoardSwitches(): ReactElement {
  const { t } = useTranslation();
  const { soundOn, showCoords, changeSettings } = useSettings();
  const { preferences, change } = usePreferences();
  return (
    <Card>
      <SwitchRow
        label={t('settings.sound')}
        value={soundOn}
        onChange={(on) => changeSettings({ soundOn: on })}
      />
      <SwitchRow
        label={t('settings.coordinates')}
        value={showCoords}
        onChange={(on) => changeSettings({ showCoords: on })}
      />
      <SwitchRow
        label={t('settings.autoAdvance')}
        value={preferences.autoAdvance}
        onChange={(on) => change({ autoAdvance: on })}
      />
    </Card>
  );
}
