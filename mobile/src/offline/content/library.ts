import {
  addDays,
  DAILY_WINDOW,
  mayOpen,
  utcDayOf,
  type Collection,
  type ColumnSummary,
} from '@atamakin/models';
import type { AxiosInstance } from 'axios';
import { ApiError } from '@/services/api-error';
import * as service from '@/services/content';
import type { ListName, Shelf, ShelfState } from './shelf';

/** Brings content from the server to the shelf. A list that is up to date is not fetched again. */
export class Library {
  readonly shelf: Shelf;
  readonly http: AxiosInstance;
  readonly isSubscribed: () => boolean;
  private readonly now: () => Date;
  private readonly running = new Map<string, { subscribed: boolean; done: Promise<void> }>();

  constructor(shelf: Shelf, http: AxiosInstance, isSubscribed: () => boolean, now: () => Date) {
    this.shelf = shelf;
    this.http = http;
    this.isSubscribed = isSubscribed;
    this.now = now;
  }

  get lists(): ShelfState['lists'] {
    return this.shelf.store.getState().lists;
  }

  /** What the device keeps without being asked: the catalogue, the dailies and the list of columns. */
  async refreshLists(): Promise<void> {
    await Promise.all([this.refreshCatalogue(), this.refreshDailies(), this.refreshColumns()]);
  }

  /** The collections, and their outlines when any version has changed. */
  refreshCatalogue(): Promise<void> {
    return this.shared('catalogue', async () => {
      const collections = await service.fetchCollections(this.http);
      const written = this.shelf.keep('collections', collections);
      if (!this.hasOutlinesOf(collections)) {
        await this.shelf.keep('outlines', await service.fetchOutlines(this.http));
      }
      await written;
    });
  }

  refreshDailies(): Promise<void> {
    return this.shared('dailies', async () => {
      const today = utcDayOf(this.now());
      const from = addDays(today, -DAILY_WINDOW.daysBack);
      const to = addDays(today, DAILY_WINDOW.daysAhead);
      await this.shelf.keep('dailies', await service.fetchDailies(this.http, { from, to }));
    });
  }

  refreshColumns(): Promise<void> {
    return this.shared('columns', async () => {
      await this.shelf.keep('columns', await service.fetchColumns(this.http));
    });
  }

  refreshCollection(id: string): Promise<void> {
    const name = `problems/${id}` as const;
    return this.shared(name, async () => {
      await this.shelf.load(name);
      const collection = await this.findCollection(id);
      if (this.isUpToDate(name, collection)) return;
      const { premium, version, problemCount } = collection;
      const isFree = (number: number): boolean =>
        mayOpen({ kind: 'problem', premium, number }, false);
      const problems = await service.fetchCollectionProblems(this.http, id);
      const sample =
        premium && problems.length < problemCount && problems.every(({ number }) => isFree(number));
      await this.shelf.keep(name, problems, { version, sample });
    });
  }

  refreshColumn(id: string): Promise<void> {
    const name = `column/${id}` as const;
    return this.shared(name, async () => {
      await this.shelf.load(name);
      const column = await service.fetchColumn(this.http, id);
      await this.shelf.keep(name, [column], { version: column.version, sample: false });
    });
  }

  /** Whether the device has this version, with all of it that the user may open. */
  isUpToDate(name: ListName, { version }: Collection | ColumnSummary): boolean {
    const { labels } = this.shelf.store.getState();
    return (
      isOnDevice(labels, name, this.isSubscribed()) && labels[name]?.edition?.version === version
    );
  }

  private async findCollection(id: string): Promise<Collection> {
    const find = (): Collection | undefined =>
      this.lists.collections?.find((each) => each.id === id);
    if (!find() || !this.lists.outlines) await this.refreshCatalogue();
    const collection = find();
    if (!collection) throw new ApiError('notFound', 'No such collection');
    return collection;
  }

  private hasOutlinesOf(collections: Collection[]): boolean {
    const { lists, labels } = this.shelf.store.getState();
    if (!labels.outlines || lists.outlines?.length !== collections.length) return false;
    const versions = new Map(
      lists.outlines.map((outline) => [outline.collectionId, outline.version]),
    );
    return collections.every(({ id, version }) => versions.get(id) === version);
  }

  /** Callers share a request. One from before the subscription changed is followed by another. */
  private async shared(name: string, refresh: () => Promise<void>): Promise<void> {
    const subscribed = this.isSubscribed();
    const running = this.running.get(name);
    if (running?.subscribed === subscribed) return running.done;
    if (running) return Promise.allSettled([running.done]).then(() => this.shared(name, refresh));
    const done = refresh().finally(() => this.running.delete(name));
    this.running.set(name, { subscribed, done });
    return done;
  }
}

/** The free sample of a collection is all of it for a learner, but not for a subscriber. */
export function isOnDevice(
  labels: ShelfState['labels'],
  name: ListName,
  subscribed: boolean,
): boolean {
  const label = labels[name];
  return label !== undefined && !(subscribed && label.edition?.sample);
}
