import type { MedList } from '@medunitsa/domain/contract/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedCollectionsBanner } from '../../components/collections/SavedCollectionsBanner';
import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useIsOffline } from '../../store/connectivityStore';
import { useCity } from '../../store/preferencesStore';
import { useHasSavedListOffers } from '../../store/savedListOffersStore';
import { ListLineCard } from './ListLineCard';
import { RenameListButton } from './RenameListButton';
import { useListLines } from './useListLines';

export function ListDetail({ list }: { list: MedList }): ReactElement {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasSavedOffers = useHasSavedListOffers(useCity().id, list.items);
  const canSearch = !isOffline || hasSavedOffers;
  const lines = useListLines(list);
  const hasLines = lines.length > 0;

  const addButton = (
    <Button
      variant={hasLines ? 'tinted' : 'primary'}
      icon="add"
      label={t('detail.add')}
      onPress={() => navigation.navigate('ListAddMedicine', { listId: list.id })}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title={list.name}
        subtitle={hasLines ? t('itemCount', { count: lines.length }) : undefined}
        actions={<RenameListButton list={list} />}
      />
      {hasLines ? (
        <>
          <SavedCollectionsBanner />
          <ScrollContent>
            {lines.map((line) => (
              <ListLineCard key={line.medicineId} listId={list.id} line={line} />
            ))}
            {addButton}
          </ScrollContent>
          <BottomBar warning={canSearch ? undefined : t('detail.offline')}>
            <Button
              icon="search"
              label={t('detail.find')}
              isDisabled={!canSearch}
              onPress={() => navigation.navigate('ListResults', { listId: list.id })}
            />
          </BottomBar>
        </>
      ) : (
        <ScrollContent>
          <StatusMessage
            icon="medkit-outline"
            title={t('detail.emptyTitle')}
            description={t('detail.emptyDescription')}
          >
            {addButton}
          </StatusMessage>
        </ScrollContent>
      )}
    </Screen>
  );
}
