import type { Credentials } from '@atamakin/models';

/** The accounts that every dev server has. */
export const TEST_LOGINS = {
  learner: { email: 'learner@example.com', password: 'practice-daily' },
  subscriber: { email: 'subscriber@example.com', password: 'practice-daily' },
} satisfies Record<string, Credentials>;
