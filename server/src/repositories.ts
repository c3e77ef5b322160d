import { createAccountRepository, type AccountRepository } from './accounts/repository';
import { createAuthRepository, type AuthRepository } from './auth/repository';
import { createCollectionRepository, type CollectionRepository } from './collections/repository';
import { createColumnRepository, type ColumnRepository } from './columns/repository';
import { createDailyRepository, type DailyRepository } from './daily/repository';
import type { Database } from './db/connection';
import { createEntitlementRepository, type EntitlementRepository } from './entitlements/repository';
import { createHealthRepository, type HealthRepository } from './health/repository';
import { createProblemRepository, type ProblemRepository } from './problems/repository';
import { createRecordRepository, type RecordRepository } from './sync/repository';
import { createThrottleRepository, type ThrottleRepository } from './throttles/repository';

export interface Repositories {
  accounts: AccountRepository;
  auth: AuthRepository;
  collections: CollectionRepository;
  columns: ColumnRepository;
  daily: DailyRepository;
  entitlements: EntitlementRepository;
  health: HealthRepository;
  problems: ProblemRepository;
  records: RecordRepository;
  throttles: ThrottleRepository;
}

export function createRepositories(db: Database): Repositories {
  return {
    accounts: createAccountRepository(db),
    auth: createAuthRepository(db),
    collections: createCollectionRepository(db),
    columns: createColumnRepository(db),
    daily: createDailyRepository(db),
    entitlements: createEntitlementRepository(db),
    health: createHealthRepository(db),
    problems: createProblemRepository(db),
    records: createRecordRepository(db),
    throttles: createThrottleRepository(db),
  };
}
