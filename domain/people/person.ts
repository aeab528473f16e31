/** The part of a profile that others see. */
export interface Card {
  username: string;
  displayName: string;
  /** A media key. */
  avatarUrl: string | null;
}

export interface Person extends Card {
  uid: string;
  isDeleted: boolean;
}

/** Stands in until a profile has been fetched for the first time. */
export function unknownPerson(uid: string): Person {
  return { uid, username: '', displayName: 'Someone', avatarUrl: null, isDeleted: false };
}

/** A missing profile is one whose erasure has finished. */
export function toPerson(uid: string, profile?: Card & { deletedAt?: unknown }): Person {
  if (!profile || profile.deletedAt) {
    return { ...unknownPerson(uid), displayName: 'Deleted user', isDeleted: true };
  }
  return { uid, ...cardOf(profile), isDeleted: false };
}

export function cardOf({ username, displayName, avatarUrl }: Card): Card {
  return { username, displayName, avatarUrl };
}

export function handleOf({ username }: Person): string | undefined {
  return username ? `@${username}` : undefined;
}
