import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Icon } from '../../components/common/Icon';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { FindMedicineButton } from '../../components/search/FindMedicineButton';

export function NoFavourites(): ReactElement {
  const { t } = useTranslation('favourites');
  const star = <Icon name="star" size={15} color="star" />;
  return (
    <StatusMessage
      icon="star-outline"
      title={t('empty.title')}
      description={<Trans t={t} i18nKey="empty.description" components={{ star }} />}
    >
      <FindMedicineButton />
    </StatusMessage>
  );
}
