import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Banner } from '../../components/feedback/Banner';
import { SavedDataBanner } from '../../components/feedback/SavedDataBanner';
import type { QueryStatus } from '../../services/queryClient';
import { useOrdersStore } from '../../store/ordersStore';
import { useSignedInAccount } from '../../store/sessionStore';

/** Visible while the saved orders cannot be refreshed: offline, or after the session has expired. */
export function OrdersBanner({ query }: { query: QueryStatus }): ReactElement | null {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isSignedIn = useSignedInAccount() !== null;
  const savedAt = useOrdersStore((state) => state.savedAt);
  if (savedAt === null) return null;
  if (isSignedIn) return <SavedDataBanner query={query} savedAt={savedAt} />;
  return (
    <Banner icon="key-outline" text={t('signIn.expired')}>
      <Button
        isCompact
        variant="plain"
        label={t('signIn.action')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Banner>
  );
}
