import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../services/queryClient';
import { useServices } from '../services/servicesContext';
import { saveAccount, useSignedInAccount } from '../store/sessionStore';

/** Keeps the saved account current: another device or a first order can change its name. */
export function useAccountRefresh(): void {
  const { backend } = useServices();
  const accountId = useSignedInAccount()?.id;
  useQuery({
    queryKey: ['account', accountId],
    enabled: accountId !== undefined,
    async queryFn() {
      const account = await backend.getAccount();
      saveAccount(account);
      return account;
    },
  });
}

export function invalidateAccount(): void {
  void queryClient.invalidateQueries({ queryKey: ['account'] });
}
