import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK, PORTS } from '@/dev/addresses';

/** One phone's line to Firestore, which can lose what travels one way without telling either end. */
export async function openCable() {
  const sockets = new Set();
  let lost: 'requests' | 'answers' | null = null;

  function carry(from, to, traffic) {
    sockets.add(from);
    from.on('data', (bytes) => lost === traffic || to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => sockets.delete(from) && to.destroy());
  }

  const server = createServer({ noDelay: true }, (phone) => {
    const emulator = connect({ port: PORTS.firestore, host: LOOPBACK, noDelay: true });
    carry(phone, emulator, 'requests');
    carry(emulator, phone, 'answers');
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  /** A connection that has lost bytes is of no use, so the phone has to make a new one. */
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
