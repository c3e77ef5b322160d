import { mayOpen, type Collection, type Outline } from '@atamakin/models';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { openPaywall } from '@/components/paywall/open-paywall';
import { openProblem } from '@/components/problem/links';
import { useProgress } from '@/hooks/useProgress';
import { useSubscribed } from '@/hooks/useSubscription';
import { CollectionActions } from './CollectionActions';
import { ProblemCell } from './ProblemCell';
import { ProgressCard } from './ProgressCard';

const CELL_PITCH = 64;
const GRID_PADDING = 12;

interface Props {
  collection: Collection;
  /** At least one, in order. */
  problems: Outline['problems'];
}

export function ProblemGrid({ collection: { id, premium }, problems }: Props): ReactElement {
  const subscribed = useSubscribed();
  const progressOf = useProgress();
  const { width } = useWindowDimensions();
  const locked = !mayOpen({ kind: 'drill', premium }, subscribed);
  const unsolved = problems.filter((problem) => !progressOf(problem.id).solved);
  const nextInOrder = unsolved.at(0) ?? problems[0];

  const open = useCallback(
    (number: number) => {
      if (mayOpen({ kind: 'problem', premium, number }, subscribed)) openProblem(id, number);
      else openPaywall();
    },
    [id, premium, subscribed],
  );

  return (
    <>
      <FlashList
        data={problems}
        numColumns={Math.floor((width - 2 * GRID_PADDING) / CELL_PITCH)}
        keyExtractor={(problem) => problem.id}
        contentContainerStyle={{ padding: GRID_PADDING }}
        ListHeaderComponent={
          <ProgressCard
            solved={problems.length - unsolved.length}
            total={problems.length}
            locked={locked}
          />
        }
        renderItem={({ item }) => (
          <ProblemCell
            {...progressOf(item.id)}
            number={item.number}
            locked={!mayOpen({ kind: 'problem', premium, number: item.number }, subscribed)}
            onOpen={open}
          />
        )}
      />
      <CollectionActions
        collectionId={id}
        locked={locked}
        onSolve={() => open(nextInOrder.number)}
      />
    </>
  );
}
