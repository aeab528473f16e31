import { admit } from './client';
import { createMember } from './members';

/** A new member who can call the server. */
export async function newCaller(details = {}) {
  const member = await createMember(details);
  return { ...member, ...(await admit(member)) };
}
