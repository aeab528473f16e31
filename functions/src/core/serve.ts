import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import {
  withoutUndefined,
  type Access,
  type CallAnswer,
  type CallRequest,
  type Endpoint,
  type InputOf,
  type OutputOf,
} from '@/domain/api';
import { isFault, Refusal, toRefusal, type RefusalDetails } from '@/domain/refusal';
import { identifyCaller, type Callers } from './caller';
import { guardAgainstFlood, spendAllowance } from './rateLimit';
import type { Context, Server } from './server';

type Handler<Who extends Access, Input, Output> = (
  context: Context & Callers[Who],
  input: Input,
) => Promise<Output>;

type Handlers<Api extends Record<string, Endpoint>> = {
  [Name in keyof Api]: Handler<Api[Name]['access'], InputOf<Api[Name]>, OutputOf<Api[Name]>>;
};

/** An area's callable: checks the caller, the rate and the input, then runs the action's handler. */
export function serve<Api extends Record<string, Endpoint>>(
  server: Server,
  api: Api,
  handlers: Handlers<Api>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request: CallableRequest<Partial<CallRequest> | null>) => {
    try {
      const endpoint = Object.values(api).find(({ name }) => name === request.data?.action);
      if (!endpoint) throw new Refusal('not-found', 'Update Morrow to do this.');

      const [caller, now] = await Promise.all([
        identifyCaller(server, request, endpoint.access),
        server.clock.now(),
      ]);
      const startedAt = performance.now();
      const context = { ...server, ...caller, now };

      const subject = `${endpoint.area}.${endpoint.name}:${caller.uid ?? caller.ip}`;
      await guardAgainstFlood(subject);
      const input = endpoint.input.validateSync(request.data?.input, { stripUnknown: true });
      if (endpoint.limit) await spendAllowance(context, subject, endpoint.limit);

      const handler = handlers[endpoint.name] as Handler<Access, unknown, unknown>;
      const output = await handler(context, input);
      return withoutUndefined<CallAnswer>({ output, now: now + performance.now() - startedAt });
    } catch (error) {
      if (isFault(error)) await server.reportError(error, request.auth?.uid);
      const { code, message, field } = toRefusal(error);
      throw new HttpsError(
        code,
        message,
        withoutUndefined<RefusalDetails>({ code, message, field }),
      );
    }
  });
}
