import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { useSignedInAccount } from '../../store/sessionStore';

/** Shown in place of orders that are not saved: a sign-in prompt, loading, an error or not found. */
export function OrdersFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isSignedIn = useSignedInAccount() !== null;
  if (!isSignedIn) {
    return (
      <StatusMessage
        icon="key-outline"
        title={t('signIn.title')}
        description={t('signIn.description')}
      >
        <Button label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      </StatusMessage>
    );
  }
  if (!query.isSuccess) return <QueryFallback query={query} />;
  return (
    <StatusMessage
      icon="receipt-outline"
      title={t('notFound.title')}
      description={t('notFound.description')}
    >
      <Button
        label={t('title')}
        onPress={() => navigation.navigate('MyOrders', undefined, { pop: true })}
      />
    </StatusMessage>
  );
}
