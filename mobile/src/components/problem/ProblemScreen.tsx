import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection, useCollectionProblems, useOutlines } from '@/hooks/useCollections';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import { NoProblem } from './NoProblem';
import { ProblemFrame } from './ProblemFrame';
import { ProblemSeries } from './ProblemSeries';

/** A collection in order, from the problem that the link names. Any other link finds nothing. */
export function ProblemScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const params = useLocalSearchParams();
  const collectionId = String(params.collectionId);
  const collection = useCollection(collectionId).data;
  const { status, data: outlines, retry } = useOutlines();
  // Keeps the whole collection on the device, and up to date.
  useCollectionProblems(collectionId);
  const title = collection ? localize(collection, language).title : t('problem.title');
  const problems = outlines?.find((each) => each.collectionId === collectionId)?.problems ?? [];
  const startIndex = problems.findIndex(({ number }) => number === Number(params.number));

  if (startIndex < 0) {
    return (
      <ProblemFrame title={title}>
        <NoProblem status={status === 'ready' ? 'missing' : status} onRetry={retry} />
      </ProblemFrame>
    );
  }
  const ids = problems.map(({ id }) => id);
  return (
    <ProblemSeries
      key={ids[startIndex]}
      title={title}
      mode="normal"
      problemIds={ids}
      startIndex={startIndex}
    />
  );
}
