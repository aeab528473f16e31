/** Like `Promise.all`, but fails only once all has settled: an instance may be frozen after that. */
export async function finishAll(work: unknown[]): Promise<void> {
  const outcomes = await Promise.allSettled(work);
  const failures = outcomes.flatMap((each) => (each.status === 'rejected' ? [each.reason] : []));
  if (failures.length > 0) throw new AggregateError(failures, 'Some of the work failed.');
}
