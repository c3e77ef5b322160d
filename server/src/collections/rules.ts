import {
  mayOpen,
  outlineSchema,
  type Collection,
  type Outline,
  type Problem,
} from '@atamakin/models';
import { ApiError } from '../api-error';
import type { VersionedReply } from './reply-cache';
import type { CollectionRepository } from './repository';

export async function listCollections(
  repository: CollectionRepository,
): Promise<VersionedReply<Collection[]>> {
  const version = await repository.readLibraryVersion();
  return { key: 'collections', version, load: () => repository.listListed() };
}

export async function listOutlines(
  repository: CollectionRepository,
): Promise<VersionedReply<Outline[]>> {
  async function load(): Promise<Outline[]> {
    const outlines = [];
    for (const { id, version } of await repository.listListed()) {
      const problems = await repository.listProblems(id);
      // Parsing drops every field that an outline does not have: positions, answers and text.
      outlines.push(outlineSchema.parse({ collectionId: id, version, problems }));
    }
    return outlines;
  }
  return { key: 'outlines', version: await repository.readLibraryVersion(), load };
}

export async function listOpenProblems(
  repository: CollectionRepository,
  collectionId: string,
  subscribed: boolean,
): Promise<VersionedReply<Problem[]>> {
  const collection = await repository.findListed(collectionId);
  if (!collection) throw new ApiError('notFound', 'No such collection');
  const { premium, version } = collection;
  async function load(): Promise<Problem[]> {
    const problems = await repository.listProblems(collectionId);
    return problems.filter(({ number }) =>
      mayOpen({ kind: 'problem', premium, number }, subscribed),
    );
  }
  return { key: `${collectionId} for ${subscribed ? 'subscribers' : 'anyone'}`, version, load };
}
