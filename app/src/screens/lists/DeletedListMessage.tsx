import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';

/** Replaces a list's screen when a sync deletes the list while it is open. */
export function DeletedListMessage(): ReactElement {
  const { t } = useTranslation('lists', { keyPrefix: 'deleted' });
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('header')} />
      <ScrollContent>
        <StatusMessage icon="trash-outline" title={t('title')} description={t('description')}>
          <Button
            label={t('action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true })}
          />
        </StatusMessage>
      </ScrollContent>
    </Screen>
  );
}
