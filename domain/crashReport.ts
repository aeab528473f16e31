import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';

interface Frame {
  filename?: string;
  abs_path?: string;
  function?: string;
  lineno?: number;
  colno?: number;
  in_app?: boolean;
}

interface Exception {
  type?: string;
  mechanism?: { type: string; handled?: boolean };
  stacktrace?: { frames?: Frame[] };
}

/** What the app's and the server's Sentry SDKs have in common. */
interface CrashEvent {
  user?: { id?: string | number };
  exception?: { values?: Exception[] };
}

const ABOUT_THE_EVENT = ['event_id', 'timestamp', 'level', 'platform'];
const ABOUT_THE_BUILD = ['release', 'dist', 'environment', 'sdk', 'debug_meta'];
const HARMLESS = new Set<PropertyKey>([...ABOUT_THE_EVENT, ...ABOUT_THE_BUILD]);
const MACHINE_CODE = /^[\w/-]{1,40}$/;

function codeOf(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return MACHINE_CODE.test(code) ? code : '';
}

function whereItHappened({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    // A line of a message can look like a frame, but has no position.
    ?.filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
    .map((frame) => pick(frame, ['filename', 'abs_path', 'function', 'lineno', 'colno', 'in_app']));
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: frames && { frames },
  };
}

/**
 * A crash report holds the build, the member's id, and the kind and place of the error. It is made
 * from what is known to be safe, so the error's own text goes too: it can quote what a member typed.
 */
export function toCrashReport<Event extends CrashEvent>(
  event: Event,
  hint: { originalException?: unknown },
): Event {
  const value = codeOf(hint.originalException);
  return {
    ...(pickBy(event, (_, key) => HARMLESS.has(key)) as Event),
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    exception: {
      values: event.exception?.values?.map((each) => ({ ...whereItHappened(each), value })),
    },
  };
}
