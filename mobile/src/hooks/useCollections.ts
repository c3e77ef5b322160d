import { mayOpen, type Collection, type Outline, type Problem } from '@atamakin/models';
import { useMemo } from 'react';
import { placesById, type ProblemPlace } from '@/offline/content/find-problem';
import { toContent, useRefresh, useShelf, type Content, type Refresh } from './useContent';
import { useSubscribed } from './useSubscription';

function useCatalogueRefresh(): Refresh {
  return useRefresh(['catalogue'], (library) => library.refreshCatalogue());
}

/** The Library's collections, in their order. */
export function useCollections(): Content<Collection[]> {
  const collections = useShelf(({ lists }) => lists.collections);
  return toContent(collections, useCatalogueRefresh());
}

export function useCollection(id: string): Content<Collection> {
  const collection = useShelf(({ lists }) => lists.collections?.find((each) => each.id === id));
  return toContent(collection, useCatalogueRefresh());
}

/** Every collection's problems, locked ones too, without positions. */
export function useOutlines(): Content<Outline[]> {
  const outlines = useShelf(({ lists }) => lists.outlines);
  return toContent(outlines, useCatalogueRefresh());
}

export function useOutline(collectionId: string): Content<Outline> {
  const outline = useShelf(({ lists }) =>
    lists.outlines?.find((each) => each.collectionId === collectionId),
  );
  return toContent(outline, useCatalogueRefresh());
}

/** From a problem's id to its collection, number, length and motifs. Dailies have no place. */
export function useProblemPlaces(): ReadonlyMap<string, ProblemPlace> {
  return placesById(useOutlines().data);
}

/** Keeps a collection on the device. It is ready once it has every problem that the user may open. */
export function useCollectionProblems(id: string): Content<Problem[]> {
  const subscribed = useSubscribed();
  const collection = useCollection(id).data;
  const refresh = useRefresh(['collection', id, collection?.version, subscribed], (library) =>
    library.refreshCollection(id),
  );
  const kept = useShelf(({ lists, editions }) =>
    subscribed && editions[`problems/${id}`]?.sample ? undefined : lists[`problems/${id}`],
  );
  const premium = collection?.premium;
  const open = useMemo(() => {
    if (premium === undefined) return undefined;
    return kept?.filter(({ number }) => mayOpen({ kind: 'problem', premium, number }, subscribed));
  }, [kept, premium, subscribed]);
  return toContent(open, refresh);
}
