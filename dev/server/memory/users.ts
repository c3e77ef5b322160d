import type { Entitlement, RecordKind, RecordOf } from '@atamakin/models';
import type { Account, Identity } from '@atamakin/server/accounts/repository';

/** One user's records of one kind, by id. */
export type RecordTable<Row> = Map<string, { record: Row; changeNumber: number }>;

/** Everything that belongs to one user, so that removing this entry is the purge. */
export interface MemoryUser extends Account, Identity {
  entitlement?: Entitlement;
  purchases: Set<string>;
  lastChangeNumber: number;
  records: { [Kind in RecordKind]: RecordTable<RecordOf<Kind>> };
}

export type Users = Map<string, MemoryUser>;

export function userOf(users: Users, id: string): MemoryUser {
  const user = users.get(id);
  if (!user) throw new Error('No such user');
  return user;
}

export function recordsIn<Row>(table: RecordTable<Row>): Row[] {
  return [...table.values()].map(({ record }) => record);
}
