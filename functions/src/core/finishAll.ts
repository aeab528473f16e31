/** Flat, since a log shows only the first levels of nested errors. */
const causesOf = (error: unknown): unknown[] =>
  error instanceof AggregateError ? error.errors : [error];

export async function failuresOf(work: unknown[]): Promise<unknown[]> {
  const outcomes = await Promise.allSettled(work);
  return outcomes.flatMap((each) => (each.status === 'rejected' ? causesOf(each.reason) : []));
}

export function throwTogether(failures: unknown[]): void {
  if (failures.length > 0) throw new AggregateError(failures, 'Some of the work failed.');
}

/** Like `Promise.all`, but fails only once all has settled: an instance may be frozen after that. */
export async function finishAll(work: unknown[]): Promise<void> {
  throwTogether(await failuresOf(work));
}

/** Goes on after a step has failed: one that always does would hold the rest back for good. */
export async function finishInTurn(steps: (() => Promise<unknown>)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) failures.push(...(await failuresOf([step()])));
  throwTogether(failures);
}
