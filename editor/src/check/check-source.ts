import { checkCollections, type CheckedProblem } from './collections';
import { columnFlaws } from './columns';
import { isFineInABook, type Finding } from './finding';
import type { Source } from './source';

export interface CheckOptions {
  writeAlternatives?: boolean;
  nodes?: number;
}

export interface CheckReport {
  /** A line for each flawed problem or diagram, as `<title> #<number>: <reason>`. */
  flaws: string[];
  remarks: string[];
  /** How many problems had a mate that `altFirstMoves` lacked. */
  unlistedMates: number;
}

/** After writing alternatives, the flaws are those that a second check would find. */
export async function checkSource(source: Source, options: CheckOptions): Promise<CheckReport> {
  const { collections, columns } = source.library;
  const checked = await checkCollections(collections, options.nodes);

  const lacking = checked.filter(({ missingAlternatives }) => missingAlternatives.length > 0);
  if (options.writeAlternatives) {
    for (const { problem, missingAlternatives } of lacking) {
      problem.altFirstMoves = [...problem.altFirstMoves, ...missingAlternatives];
    }
    await source.saveAlternatives(
      new Map(lacking.map(({ problem }) => [problem.id, problem.altFirstMoves])),
    );
  }
  return {
    flaws: [...checked.flatMap(flawLine), ...columns.flatMap(columnFlaws)],
    remarks: checked.flatMap(remarkLine),
    unlistedMates: lacking.length,
  };
}

function isRemark(finding: Finding, { collection, problem }: CheckedProblem): boolean {
  return collection.origin === 'licensed' && isFineInABook(finding, problem.altFirstMoves);
}

function flawLine(checked: CheckedProblem): string[] {
  const flaws = checked.findings.filter((finding) => !isRemark(finding, checked));
  return lineOf(`${checked.collection.title} #${checked.problem.number}`, flaws);
}

function remarkLine(checked: CheckedProblem): string[] {
  const remarks = checked.findings.filter((finding) => isRemark(finding, checked));
  return lineOf(
    `Remark on problem ${checked.problem.number} of ${checked.collection.title}`,
    remarks,
  );
}

function lineOf(label: string, findings: Finding[]): string[] {
  if (findings.length === 0) return [];
  return [`${label}: ${findings.map(({ message }) => message).join(' ')}`];
}
