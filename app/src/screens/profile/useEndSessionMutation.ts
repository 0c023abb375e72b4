import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { showSnackbar } from '../../store/snackbarStore';

/** Runs a dialog's `mutationFn` that ends the session. A failure is shown in the snackbar. */
export function useEndSessionMutation(
  mutationFn: () => Promise<void>,
  closeDialog: () => void,
): UseMutationResult<void, Error, void> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn,
    // A request that overlaps the revocation gets a 401, which opens the sign-in screen.
    onSuccess: () => navigation.navigate('Tabs', { screen: 'Account' }, { pop: true }),
    onError: (error) => showSnackbar(getErrorMessage(error)),
    onSettled: closeDialog,
  });
}
