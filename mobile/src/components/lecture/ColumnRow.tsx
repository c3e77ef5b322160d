import { mayOpen, type ColumnSummary } from '@atamakin/models';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useLanguage } from '@/hooks/useLanguage';
import { useSubscribed } from '@/hooks/useSubscription';
import { formatInstant } from '@/i18n/format';
import { localize } from '@/i18n/language';

interface Props {
  column: ColumnSummary;
  onPress: () => void;
}

export function ColumnRow({ column, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const subscribed = useSubscribed();
  const { title, premium, publishedAt } = localize(column, language);
  const date = formatInstant(publishedAt, language);
  return (
    <Row
      icon={premium ? BookOpen : Sprout}
      tone={premium ? 'blue' : 'correct'}
      title={title}
      summary={premium || subscribed ? date : t('lecture.dateAndFree', { date })}
      locked={!mayOpen({ kind: 'column', premium }, subscribed)}
      onPress={onPress}
    />
  );
}
