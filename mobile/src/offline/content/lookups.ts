import { idSchema, LIMITS } from '@atamakin/models';
import { fetchProblemsById } from '@/services/content';
import { findProblem, lookupsById, placesById } from './find-problem';
import type { Library } from './library';

/** Brings problems into memory: from the device first, then the rest from the server. */
export async function refreshProblems(library: Library, ids: readonly string[]): Promise<void> {
  const places = placesById(library.lists.outlines);
  const collectionIds = new Set(ids.flatMap((id) => places.get(id)?.collectionId ?? []));
  const names = Array.from(collectionIds, (id) => `problems/${id}` as const);
  await library.shelf.load('lookups', ...names);

  const withoutLookups = { ...library.lists, lookups: undefined };
  const elsewhere = ids.filter((id) => !findProblem(withoutLookups, id).problem);
  await lookUp(
    library,
    elsewhere.filter((id) => idSchema.safeParse(id).success),
  );

  // Only the catalogue tells a locked problem from one that does not exist.
  const isUnknown = (id: string): boolean =>
    !places.has(id) && !findProblem(library.lists, id).problem;
  if (ids.some(isUnknown)) await library.refreshCatalogue();
}

/** Keeps those of the problems that no collection on the device holds. Dailies soon leave it. */
export async function fetchAhead(library: Library, ids: readonly string[]): Promise<void> {
  await library.shelf.load('lookups');
  const { lists, labels } = library.shelf.store.getState();
  const places = placesById(lists.outlines);
  const lookups = lookupsById(lists.lookups);

  function isKept(id: string): boolean {
    if (lookups.has(id)) return true;
    const place = places.get(id);
    const edition = place && labels[`problems/${place.collectionId}`]?.edition;
    return edition !== undefined && !(edition.sample && findProblem(lists, id).needsSubscription);
  }

  await lookUp(
    library,
    ids.filter((id) => !isKept(id)),
  );
}

/** The server can know of a subscription before the device does, so what seemed free may not be. */
export async function forgetFreeLookups({ shelf }: Library): Promise<void> {
  await shelf.load('lookups');
  const lookups = shelf.store.getState().lists.lookups?.map((found) => ({ ...found, free: false }));
  if (lookups) await shelf.keep('lookups', lookups);
}

/** Asks the server for each problem, and keeps what arrives even if a later request fails. */
async function lookUp(library: Library, ids: string[]): Promise<void> {
  const wasSubscribed = library.isSubscribed();
  const found = [];
  try {
    for (let start = 0; start < ids.length; start += LIMITS.problemsPerLookup) {
      const some = ids.slice(start, start + LIMITS.problemsPerLookup);
      found.push(...(await fetchProblemsById(library.http, some)));
    }
  } finally {
    const free = !wasSubscribed && !library.isSubscribed();
    const lookups = new Map(lookupsById(library.lists.lookups));
    for (const problem of found) lookups.set(problem.id, { problem, free });
    if (found.length > 0) await library.shelf.keep('lookups', Array.from(lookups.values()));
  }
}
