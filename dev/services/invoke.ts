import { functionUrl } from '../urls';

/** Starts an emulated function the way that Cloud Tasks or Cloud Scheduler would. */
export async function invoke(name: 'timer' | 'sweep', data?: unknown) {
  const response = await fetch(functionUrl(name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The ${name} function answered ${response.status}: ${answer}`);
}
