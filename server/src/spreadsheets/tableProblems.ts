import type { TableProblemCode } from '@ramal/core';
import { MAX_IMPORT_PROBLEMS } from './importLimits';

/** `row` and `column` are null when the problem is not confined to one. */
export type TableProblem = {
  /** 1-based, as a spreadsheet numbers it. */
  row: number | null;
  /** The column's key in the definitions given to `readTable`. */
  column: string | null;
  code: TableProblemCode;
  /** The rejected content, or the limit that was exceeded. */
  value: string | null;
};

const MAX_PROBLEM_VALUE_LENGTH = 100;

type ProblemDetails = {
  row?: number;
  column?: string;
  value?: string | number;
};

export function createProblem(
  code: TableProblemCode,
  { row, column, value }: ProblemDetails = {},
): TableProblem {
  return {
    row: row ?? null,
    column: column ?? null,
    code,
    value: value?.toString().slice(0, MAX_PROBLEM_VALUE_LENGTH) ?? null,
  };
}

/** Sorts `problems` by row and replaces those past the limit with one `too_many_problems`. */
export function limitProblems<Problem extends Pick<TableProblem, 'row'>>(
  problems: Problem[],
): (Problem | TableProblem)[] {
  const sortedProblems = [...problems].sort(
    (left, right) => (left.row ?? Infinity) - (right.row ?? Infinity),
  );
  if (problems.length <= MAX_IMPORT_PROBLEMS) {
    return sortedProblems;
  }
  return [
    ...sortedProblems.slice(0, MAX_IMPORT_PROBLEMS),
    createProblem('too_many_problems', { value: MAX_IMPORT_PROBLEMS }),
  ];
}

/** Aborts reading. `readTable` catches it and returns its `problem`. */
export class TableFileError extends Error {
  readonly problem: TableProblem;

  constructor(code: TableProblemCode, details?: ProblemDetails) {
    super(`Table file rejected with code ${code}`);
    this.problem = createProblem(code, details);
  }
}
