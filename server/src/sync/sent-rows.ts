import type { Verdict } from '@atamakin/models';
import { z } from 'zod';
import type { RowRefusal } from './refusals';

const hasIdSchema = z.object({ id: z.string() });

/** The rows of one kind in an upload, and the verdict on each. */
export class SentRows<Row extends { id: string; deletedAt?: string | null }> {
  /** In the order sent. A well-formed row stands as saved unless `apply` refuses it. */
  readonly verdicts: Verdict[] = [];
  private readonly wellFormed: { row: Row; index: number }[] = [];

  constructor(schema: z.ZodType<Row>, unchecked: unknown[]) {
    for (const [index, value] of unchecked.entries()) {
      const { data: row, error } = schema.safeParse(value);
      if (row) this.wellFormed.push({ row, index });
      this.verdicts.push(error ? malformed(value, error) : { id: row.id, status: 'saved' });
    }
  }

  get rows(): Row[] {
    return this.wellFormed.map(({ row }) => row);
  }

  /** Deletions go first, so that the room they make is there for the rest of the batch. */
  apply(rule: (row: Row) => RowRefusal | undefined): void {
    const deletions = this.wellFormed.filter(({ row }) => row.deletedAt);
    const others = this.wellFormed.filter(({ row }) => !row.deletedAt);
    for (const { row, index } of [...deletions, ...others]) {
      const refusal = rule(row);
      if (refusal) this.verdicts[index] = { id: row.id, status: 'refused', ...refusal };
    }
  }
}

function malformed(value: unknown, { issues: [issue] }: z.ZodError): Verdict {
  return {
    id: hasIdSchema.safeParse(value).data?.id ?? null,
    status: 'refused',
    reason: 'invalid',
    message: [...issue.path, issue.message].join(': '),
  };
}
