import type { TableProblemCode } from '@ramal/core';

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

/** Aborts reading. `readTable` catches it and returns its `problem`. */
export class TableFileError extends Error {
  readonly problem: TableProblem;

  constructor(code: TableProblemCode, details?: ProblemDetails) {
    super(`Table file rejected with code ${code}`);
    this.problem = createProblem(code, details);
  }
}
