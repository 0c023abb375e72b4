import { customerNameSchema, type Account } from '@medunitsa/domain/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { NameForm } from '../../components/forms/NameForm';
import { Sheet } from '../../components/modals/Sheet';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useServices } from '../../services/servicesContext';
import { saveAccount } from '../../store/sessionStore';

interface Props {
  account: Account;
  onClose: () => void;
}

export function AccountNameSheet({ account, onClose }: Props): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { backend } = useServices();
  const update = useMutation({
    mutationFn: (name: string) => backend.updateAccount({ name }),
    onSuccess: saveAccount,
  });
  return (
    <Sheet title={t('name.title')} onClose={onClose}>
      <Text color="textSecondary">{t('name.hint')}</Text>
      <NameForm
        label={t('name.label')}
        autoComplete="name"
        autoCapitalize="words"
        schema={customerNameSchema}
        initialName={account.name ?? ''}
        submitLabel={t('common:save')}
        isBusy={update.isPending}
        submitErrorMessage={update.error ? getErrorMessage(update.error) : undefined}
        onSubmit={(name) => update.mutate(name, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
