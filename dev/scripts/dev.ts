import { LOOPBACK, PORTS } from '@/dev/addresses';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD } from '@/dev/samples/members';
import { localUrl } from '@/dev/urls';
import { startStack } from './stack';
import { startMetro } from './stack/app';
import { atEnd, runScript } from './stack/script';

// A browser keeps one sign-in and one database for each origin, so each of these is a phone.
const hosts = ['localhost', LOOPBACK, 'three.localhost', 'four.localhost'];

runScript(async () => {
  await startStack({ use: 'dev', startApp: startMetro });
  atEnd(() => console.log('\nSaving the data and stopping…'));

  // Loaded only now, since it reads the secrets that starting the stack has made.
  const { seedSamples } = await import('@/dev/samples');
  await seedSamples();
  const contacts = Object.values(SAMPLE_MEMBERS).map(({ contact }) => contact);

  console.log(`
Morrow is running. Open one address for each member, in one tab each:
${hosts.map((host) => `  http://${host}:${PORTS.app}`).join('\n')}

Create an account, or sign in with the password ${SAMPLE_PASSWORD} as
  ${contacts.join(', ')}

Codes sent by e-mail or SMS arrive at ${localUrl('inbox')}
Ctrl-C stops everything and keeps the data.`);
});
