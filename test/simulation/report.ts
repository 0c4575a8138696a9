const MAX_EXAMPLES_PER_INVARIANT = 3;

/** What happened in a run, and which invariants it violated. */
export class Report {
  readonly counts: Record<string, number> = {};
  /** The first examples of each violated invariant. */
  readonly violations: Record<string, unknown[]> = {};

  incrementCount(name: string, increment = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + increment;
  }

  hasViolations(): boolean {
    return Object.keys(this.violations).length > 0;
  }

  addViolation(invariant: string, example: unknown): void {
    const examples = (this.violations[invariant] ??= []);
    if (examples.length < MAX_EXAMPLES_PER_INVARIANT) {
      examples.push(example);
    }
  }
}
