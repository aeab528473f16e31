import { mapValues } from 'es-toolkit/object/mapValues';
import type { Schema } from 'yup';
import type { AreaName } from './areas';

/** Who may call: anyone, a holder of a password token, or a member on an admitted device. */
export type Access = 'anyone' | 'password' | 'member';

export interface RateLimit {
  count: number;
  /** The window, in milliseconds. */
  per: number;
}

export interface Action<Input = unknown, Output = unknown, Who extends Access = Access> {
  input: Pick<Schema<Input>, 'validateSync'>;
  access: Who;
  limit?: RateLimit;
  /** Only carries the type of the answer. */
  output?: Output;
}

export type Endpoint<A extends Action = Action> = A & { area: AreaName; name: string };
export type InputOf<A> = A extends Action<infer Input> ? Input : never;
export type OutputOf<A> = A extends Action<unknown, infer Output> ? Output : never;

export interface CallRequest {
  action: string;
  input: unknown;
}

export interface CallAnswer<Output = unknown> {
  output: Output;
  /** Every answer tells the server's time, which is how the app keeps its clock. */
  now: number;
}

/** Declares an action: `action('member', schema, limit).answers<Person[]>()`. */
export function action<Input, Who extends Access>(
  access: Who,
  input: Schema<Input>,
  limit?: RateLimit,
) {
  return {
    answers: <Output = void>(): Action<Input, NoInfer<Output>, Who> => ({ access, input, limit }),
  };
}

/** The actions of an area's callable, declared once for the app and the server. */
export function defineApi<Actions extends Record<string, Action>>(
  area: AreaName,
  actions: Actions,
) {
  return mapValues(actions, (declared, name) => ({ ...declared, area, name })) as {
    [Name in keyof Actions]: Endpoint<Actions[Name]>;
  };
}

/** Callables turn an `undefined` field into `null`; JSON leaves it out, as its type promises. */
export function withoutUndefined<Value extends object>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
