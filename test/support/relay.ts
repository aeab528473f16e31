import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { memoize, noop } from 'es-toolkit';
import { LOOPBACK, PORTS } from '@/dev/addresses';
import { splitGrpc, splitHttp2 } from './grpcFraming';

/**
 * A line from an SDK in Node to the Firestore emulator, which can lose what travels one way.
 *
 * The emulator can garble a stream on which a listener starts or ends during another's update, and
 * the SDK then waits a minute. The relay cuts such a connection, so that it reconnects at once.
 */
export async function openRelay() {
  const sockets = new Set();
  let lost: 'requests' | 'answers' | null = null;

  function carry(from, to, traffic, check) {
    sockets.add(from);
    from.on('error', noop).on('close', () => sockets.delete(from) && to.destroy());
    from.on('data', (bytes) => {
      try {
        check(bytes);
        if (lost !== traffic) to.write(bytes);
      } catch {
        from.destroy();
      }
    });
  }

  const server = createServer({ noDelay: true }, (sdk) => {
    const emulator = connect({ port: PORTS.firestore, host: LOOPBACK, noDelay: true });
    const checkerOf = memoize((_stream) => splitGrpc(noop));
    carry(sdk, emulator, 'requests', noop);
    carry(
      emulator,
      sdk,
      'answers',
      splitHttp2((data, stream) => checkerOf(stream)(data)),
    );
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  /** A connection that has lost bytes is of no use, so the SDK has to make a new one. */
  function mend() {
    sockets.forEach((socket) => socket.destroy());
    lost = null;
  }

  return {
    port: server.address().port,
    lose: (traffic) => void (lost = traffic),
    mend,
    close() {
      server.close();
      mend();
    },
  };
}
