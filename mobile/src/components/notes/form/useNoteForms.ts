import { memoSchema, noteNameSchema, noteTagSchema } from '@atamakin/models';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const nameFormSchema = z.object({ name: noteNameSchema });
export type NameValues = z.infer<typeof nameFormSchema>;

const itemFormSchema = z.object({ tag: noteTagSchema, memo: z.string().trim().pipe(memoSchema) });
export type ItemValues = z.infer<typeof itemFormSchema>;

export function useNameForm(name: string): UseFormReturn<NameValues> {
  return useForm({
    resolver: standardSchemaResolver(nameFormSchema),
    defaultValues: { name },
    mode: 'onChange',
  });
}

export function useItemForm({ tag, memo }: ItemValues): UseFormReturn<ItemValues> {
  return useForm({
    resolver: standardSchemaResolver(itemFormSchema),
    defaultValues: { tag, memo },
    mode: 'onChange',
  });
}
