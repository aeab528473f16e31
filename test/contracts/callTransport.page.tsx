import { createRoot } from 'react-dom/client';
import type { CallTransport } from '@/services/call/callTransport';

/** Puts both ends of a call on one page, as `window.ends`. Signals wait until `deliver` is called. */
export function mountEnds(createTransport: () => CallTransport) {
  const ends = Object.fromEntries(
    ['caller', 'callee'].map((name) => {
      const transport = createTransport();
      const end = { transport, sent: [], delivered: 0, errors: [], isUp: false };
      end.connect = () => {
        Object.assign(end, { sent: [], delivered: 0, isUp: false });
        end.connection = transport.connect({
          isCaller: name === 'caller',
          send: (signal) => end.sent.push(signal),
          onLink: (isUp) => (end.isUp = isUp),
          onError: (error) => end.errors.push(String(error)),
        });
      };
      return [name, end];
    }),
  );

  function deliver(from, to) {
    while (from.delivered < from.sent.length) to.connection.receive(from.sent[from.delivered++]);
  }
  Object.assign(window, { ends, deliver });

  createRoot(document.body.appendChild(document.createElement('main'))).render(
    Object.entries(ends).flatMap(([name, { transport }]) =>
      (['self', 'peer'] as const).map((side) => (
        <div key={name + side} id={`${name}-${side}`} style={{ position: 'relative', height: 120 }}>
          <transport.Video side={side} />
        </div>
      )),
    ),
  );
}
