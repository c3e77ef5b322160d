import { collectionSchema, problemSchema, type Problem } from '@atamakin/models';
import { z } from 'zod';
import { collectionIdOf, problemIdOf } from './ids';

const problemFields = problemSchema.shape;
const collectionFields = collectionSchema.shape;

const fileProblemSchema = problemSchema.extend({
  collectionId: problemFields.collectionId.optional(),
  number: z.int32().positive(),
  mateLength: problemFields.mateLength.default(null),
  altFirstMoves: problemFields.altFirstMoves.default([]),
  hint: problemFields.hint.default(null),
  motifs: problemFields.motifs.default([]),
  translations: problemFields.translations.default({}),
});

function refuseRepeats(problems: Pick<Problem, 'id' | 'number'>[], context: z.RefinementCtx): void {
  for (const field of ['id', 'number'] as const) {
    const seen = new Set<string | number>();
    problems.forEach((problem, index) => {
      const message = `${problem[field]} is used twice`;
      if (seen.has(problem[field]))
        context.addIssue({ code: 'custom', path: [index, field], message });
      seen.add(problem[field]);
    });
  }
}

/**
 * A collection with its problems. A daily pool has `listed` false and its level, `beginner` or
 * `advanced`, as its `theme`. `problemCount` and each `collectionId` follow from the rest, so they
 * are worked out afresh on reading. A tsume's missing `mateLength` is filled in as the database does.
 */
export const collectionFileSchema = collectionSchema
  .omit({ version: true, problemCount: true })
  .extend({
    title: z.string().regex(/\S/, 'A collection needs a title'),
    sortOrder: z.int32(),
    theme: collectionFields.theme.default(null),
    listed: collectionFields.listed.default(true),
    translations: collectionFields.translations.default({}),
    problems: z.array(fileProblemSchema).superRefine(refuseRepeats),
  })
  .transform(({ problems, ...heading }) => ({
    ...heading,
    problemCount: problems.length,
    problems: problems.map((problem): Problem => ({
      ...problem,
      collectionId: heading.id,
      mateLength: problem.mateLength ?? (heading.kind === 'tsume' ? problem.solution.length : null),
    })),
  }));

export type CollectionFile = z.infer<typeof collectionFileSchema>;
export type CollectionHeading = Omit<CollectionFile, 'id' | 'problemCount' | 'problems'>;
export type ProblemDraft = Omit<Problem, 'id' | 'collectionId' | 'number'>;

/** Numbers the drafts from 1 and gives everything its stable id. `name` is the file's base name. */
export function buildCollection(
  name: string,
  heading: CollectionHeading,
  drafts: ProblemDraft[],
): CollectionFile {
  const collectionId = collectionIdOf(name);
  const problems = drafts.map((draft, index) => ({
    ...draft,
    id: problemIdOf(collectionId, draft.sfen),
    collectionId,
    number: index + 1,
  }));
  return collectionFileSchema.parse({ ...heading, id: collectionId, problems });
}
