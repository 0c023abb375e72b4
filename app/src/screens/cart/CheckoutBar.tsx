import { isGroupLocked, sumGroupTotals, type CartGroup } from '@medunitsa/domain/cart/cart';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalWithAction } from '../../components/cart/TotalWithAction';
import { Button } from '../../components/common/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { useIsOffline } from '../../store/connectivityStore';
import { useInFlightStore } from '../../store/inFlightStore';
import { useSignedInAccount } from '../../store/sessionStore';

interface Props {
  groups: CartGroup[];
  onSubmit: () => void;
}

export function CheckoutBar({ groups, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isSignedIn = useSignedInAccount() !== null;
  const isSending = useInFlightStore(({ orderIds }) => orderIds.length > 0);
  return (
    <BottomBar warning={isOffline ? t('submit.offline') : undefined}>
      <TotalWithAction label={t('submit.total')} total={sumGroupTotals(groups)}>
        {isSignedIn ? (
          <Button
            label={t('submit.reserve')}
            isBusy={isSending}
            isDisabled={isOffline || groups.every(isGroupLocked)}
            onPress={onSubmit}
          />
        ) : (
          <Button
            label={t('submit.signIn')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </TotalWithAction>
    </BottomBar>
  );
}
