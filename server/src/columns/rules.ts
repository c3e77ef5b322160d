import { mayOpen, type Column, type ColumnSummary } from '@atamakin/models';
import { ApiError } from '../api-error';
import type { Services } from '../services';

export function listColumns({ repositories, clock }: Services): Promise<ColumnSummary[]> {
  return repositories.columns.listPublished(clock().toISOString());
}

export async function openColumn(
  { repositories, clock }: Services,
  id: string,
  subscribed: boolean,
): Promise<Column> {
  const column = await repositories.columns.findPublished(id, clock().toISOString());
  if (!column) throw new ApiError('notFound', 'No such column');
  if (!mayOpen({ kind: 'column', premium: column.premium }, subscribed)) {
    throw new ApiError('locked', 'This column needs a subscription');
  }
  return column;
}
