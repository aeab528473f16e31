export const SAMPLE_PASSWORD = 'morrow123';

/** By username. */
export const SAMPLE_MEMBERS = {
  ana: { displayName: 'Ana Silva', contact: 'ana@example.com' },
  ben: { displayName: 'Ben Lindqvist', contact: 'ben@example.com' },
  chika: { displayName: 'Chika Okafor', contact: 'chika@example.com' },
  dara: { displayName: 'Dara Haddad', contact: 'dara@example.com' },
};
