import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { DailyOutcome } from '@/practice/daily/streak';
import { OUTCOME_LOOKS } from './outcome-looks';

/** The state of today's problem. While it is open, the badge invites. */
export function OutcomeBadge({ outcome }: { outcome: DailyOutcome }): ReactElement {
  const { t } = useTranslation();
  const label = t(`daily.outcomes.${outcome}`);
  if (outcome === 'open') return <Badge icon={Play} tone="info" label={label} />;
  return <Badge {...OUTCOME_LOOKS[outcome]} label={label} />;
}
