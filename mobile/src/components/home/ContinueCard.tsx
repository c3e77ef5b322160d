import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollectionRow } from '@/components/library/CollectionRow';
import { Section } from '@/components/ui/Section';
import { useCollections } from '@/hooks/useCollections';
import { useLastCollection, useSolvedCounts } from '@/hooks/useProgress';

/** The collection practised last. A new learner is offered the Library's first. */
export function ContinueCard(): ReactElement | null {
  const { t } = useTranslation();
  const last = useLastCollection();
  const first = useCollections().data?.at(0);
  const solved = useSolvedCounts();
  const collection = last ?? first;
  if (!collection) return null;
  return (
    <Section title={t(last ? 'home.continue' : 'home.start')}>
      <CollectionRow collection={collection} solved={solved.get(collection.id) ?? 0} />
    </Section>
  );
}
