import { useEffect, useState } from 'react';
import type { PrivateAccount } from '@/domain/account/profile';
import { watchOwnAccount } from '@/services/account/documents';
import { useSession } from '../useSession';

/** The member's contact and two-step setting, once the server has told them. */
export function useOwnAccount(): PrivateAccount | undefined {
  const session = useSession();
  const [account, setAccount] = useState<PrivateAccount>();
  useEffect(() => watchOwnAccount(session, setAccount), [session]);
  return account;
}
