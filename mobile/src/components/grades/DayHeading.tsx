import type { Session } from '@atamakin/models';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatInstant } from '@/i18n/format';

interface Props {
  session: Session;
  /** The session in the row above. */
  newer: Session | undefined;
}

/** Stands above the first row of each local day. */
export function DayHeading({ session, newer }: Props): ReactElement | null {
  const language = useLanguage();
  const day = formatInstant(session.startedAt, language);
  if (newer && formatInstant(newer.startedAt, language) === day) return null;
  return (
    <Text role="heading" variant="label" color="muted" className="px-1 pb-2 pt-1">
      {day}
    </Text>
  );
}
