export const PRIVATE = [
  'Ana Silva',
  'ana.silva@example.com',
  '+12025550143',
  'eyJhbGciOiJSUzI1NiJ9',
  'meet me at nine',
];

/** An error that quotes a member in every place where a library might put such a thing. */
export function talkativeError() {
  const text = `Could not send:\n${PRIVATE.join('\n')}\n    at ${PRIVATE[0]}`;
  const error = new TypeError(text, { cause: new Error(PRIVATE.join()) });
  return Object.assign(error, { code: 'EENVELOPE', rejected: PRIVATE });
}

/** The event in the text of a Sentry envelope. */
export function eventIn(envelope: string) {
  const items = envelope.trim().split('\n');
  return items.map((line) => JSON.parse(line)).find((item) => item.exception);
}
