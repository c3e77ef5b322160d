import { mayOpen } from '@atamakin/models';
import type { Library } from './library';
import type { ListName } from './shelf';

export interface DownloadProgress {
  done: number;
  total: number;
}

interface Download {
  name: ListName;
  isUpToDate(): boolean;
  refresh(): Promise<void>;
}

/** Every collection, and every column that the user may open. */
function downloadsOf(library: Library): Download[] {
  const { collections = [], columns = [] } = library.lists;
  const openColumns = columns.filter(({ premium }) =>
    mayOpen({ kind: 'column', premium }, library.isSubscribed()),
  );
  return [
    ...collections.map((collection): Download => {
      const name = `problems/${collection.id}` as const;
      return {
        name,
        isUpToDate: () => library.isUpToDate(name, collection),
        refresh: () => library.refreshCollection(collection.id),
      };
    }),
    ...openColumns.map((column): Download => {
      const name = `column/${column.id}` as const;
      return {
        name,
        isUpToDate: () => library.isUpToDate(name, column),
        refresh: () => library.refreshColumn(column.id),
      };
    }),
  ];
}

/** Puts all that the user may open on the device. After a failure it carries on where it stopped. */
export async function downloadEverything(
  library: Library,
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  await library.refreshLists();
  const downloads = downloadsOf(library);
  onProgress({ done: 0, total: downloads.length });
  for (const [position, download] of downloads.entries()) {
    if (!download.isUpToDate()) await download.refresh();
    if (!library.shelf.isWritten(download.name)) throw new Error('The device refused a download');
    onProgress({ done: position + 1, total: downloads.length });
  }
}

/** Brings what the device already keeps up to the editors' latest versions. */
export async function refreshDownloads(library: Library): Promise<void> {
  const { labels } = library.shelf.store.getState();
  for (const download of downloadsOf(library)) {
    if (labels[download.name] && !download.isUpToDate()) await download.refresh();
  }
}
