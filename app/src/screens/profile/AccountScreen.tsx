import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Separator } from '../../components/common/Separator';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useCity } from '../../store/preferencesStore';
import { useSessionStore, useSignedInAccount } from '../../store/sessionStore';
import { AccountDeletionDialog } from './AccountDeletionDialog';
import { AccountNameSheet } from './AccountNameSheet';
import { GuestCard } from './GuestCard';
import { IdentityCard } from './IdentityCard';
import { LocationRow } from './LocationRow';
import { MenuGroup } from './MenuGroup';
import { MenuRow } from './MenuRow';
import { OrdersRow } from './OrdersRow';
import { SignOutDialog } from './SignOutDialog';
import { SyncRow } from './SyncRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'legal']);
  const navigation = useNavigation();
  const city = useCity();
  const account = useSignedInAccount();
  // An expired session still has data on this device, which only signing out removes.
  const canSignOut = useSessionStore(({ status }) => status !== 'signed-out');
  const [openModal, setOpenModal] = useState<'name' | 'sign-out' | 'deletion' | null>(null);

  function closeModal(): void {
    setOpenModal(null);
  }

  // A 401 unmounts the name sheet before it can close itself, and a busy dialog ignores closing.
  useEffect(() => navigation.addListener('blur', () => setOpenModal(null)), [navigation]);

  return (
    <Screen>
      <ScreenHeader isRoot title={t('title')} />
      <ScrollContent overlay="tabBar">
        {account ? (
          <IdentityCard account={account} onEditName={() => setOpenModal('name')} />
        ) : (
          <GuestCard />
        )}
        <MenuGroup>
          <OrdersRow />
          {account && (
            <>
              <Separator />
              <SyncRow />
            </>
          )}
        </MenuGroup>
        <MenuGroup title={t('sections.settings')}>
          <MenuRow
            icon="location-outline"
            title={t('city')}
            description={city.name}
            onPress={() => navigation.navigate('RegionPicker')}
          />
          <Separator />
          <LocationRow />
        </MenuGroup>
        <MenuGroup title={t('sections.documents')}>
          <MenuRow
            icon="document-text-outline"
            title={t('legal:consent.title')}
            onPress={() => navigation.navigate('LegalText', { document: 'consent' })}
          />
          <Separator />
          <MenuRow
            icon="shield-checkmark-outline"
            title={t('legal:privacy.title')}
            onPress={() => navigation.navigate('LegalText', { document: 'privacy' })}
          />
        </MenuGroup>
        {canSignOut && (
          <MenuGroup title={t('sections.account')}>
            <MenuRow
              icon="log-out-outline"
              title={t('signOut.open')}
              onPress={() => setOpenModal('sign-out')}
            />
            {account && (
              <>
                <Separator />
                <MenuRow
                  icon="trash-outline"
                  tone="danger"
                  title={t('deletion.open')}
                  onPress={() => setOpenModal('deletion')}
                />
              </>
            )}
          </MenuGroup>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollContent>
      {openModal === 'name' && account && (
        <AccountNameSheet account={account} onClose={closeModal} />
      )}
      {openModal === 'sign-out' && <SignOutDialog onClose={closeModal} />}
      {openModal === 'deletion' && <AccountDeletionDialog onClose={closeModal} />}
    </Screen>
  );
}
