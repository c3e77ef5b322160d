import { compressJson, type CompressedJson } from '../http/compression';

/** A reply that stays the same for as long as its version does. */
export interface VersionedReply<Body> {
  key: string;
  version: string | number;
  load(): Promise<Body>;
}

interface Entry {
  version: string | number;
  json: Promise<CompressedJson>;
}

/**
 * Keeps the newest JSON of each reply. The version comes from the database on every request, so
 * an editor's change shows at once on every server. Requests that arrive together share one load.
 */
export class ReplyCache {
  private readonly entries = new Map<string, Entry>();

  jsonOf({ key, version, load }: VersionedReply<unknown>): Promise<CompressedJson> {
    const entry = this.entries.get(key);
    if (entry?.version === version) return entry.json;
    const json = load().then(compressJson);
    this.entries.set(key, { version, json });
    json.catch(() => this.entries.delete(key));
    return json;
  }
}
