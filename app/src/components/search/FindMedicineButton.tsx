import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { Button } from '../common/Button';

/** The next step of an empty screen. */
export function FindMedicineButton(): ReactElement {
  const { t } = useTranslation('search');
  const openSearch = useOpenSearch();
  return <Button icon="search" label={t('findMedicine')} onPress={openSearch} />;
}
