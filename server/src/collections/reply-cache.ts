/** A reply that stays the same for as long as its version does. */
export interface VersionedReply<Body> {
  key: string;
  version: string | number;
  load(): Promise<Body>;
}

/**
 * Keeps the newest JSON of each reply. The version comes from the database on every request, so
 * an editor's change shows at once on every server. Requests that arrive together share one load.
 */
export class ReplyCache {
  private readonly entries = new Map<string, { version: string | number; json: Promise<Buffer> }>();

  jsonOf({ key, version, load }: VersionedReply<unknown>): Promise<Buffer> {
    const entry = this.entries.get(key);
    if (entry?.version === version) return entry.json;
    const json = load().then((body) => Buffer.from(JSON.stringify(body)));
    this.entries.set(key, { version, json });
    json.catch(() => this.entries.delete(key));
    return json;
  }
}
