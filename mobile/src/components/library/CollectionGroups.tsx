import type { CollectionKind } from '@atamakin/models';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/ui/Pending';
import { Section } from '@/components/ui/Section';
import { StateCard } from '@/components/ui/StateCard';
import { useCollections } from '@/hooks/useCollections';
import { useSolvedCounts } from '@/hooks/useProgress';
import { CollectionRow } from './CollectionRow';

/** The collections of one kind: the books, then the themed ones. */
export function CollectionGroups({ kind }: { kind: CollectionKind }): ReactElement {
  const { t } = useTranslation();
  const { status, data, retry } = useCollections();
  const solved = useSolvedCounts();
  if (status !== 'ready') return <Pending status={status} onRetry={retry} />;

  const ofKind = data.filter((collection) => collection.kind === kind);
  const groups = [
    { title: t(`library.books.${kind}`), members: ofKind.filter(({ theme }) => theme === null) },
    { title: t('library.themed'), members: ofKind.filter(({ theme }) => theme !== null) },
  ].filter(({ members }) => members.length > 0);

  if (groups.length === 0) {
    return (
      <StateCard
        icon={LibraryBig}
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
        action={{ label: t('common.checkAgain'), onPress: retry }}
      />
    );
  }
  return (
    <>
      {groups.map(({ title, members }) => (
        <Section key={title} title={title}>
          {members.map((member) => (
            <CollectionRow
              key={member.id}
              collection={member}
              solved={solved.get(member.id) ?? 0}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
