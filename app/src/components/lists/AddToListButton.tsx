import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { AddToListSheet } from './AddToListSheet';

export function AddToListButton({ pack }: { pack: Pack }): ReactElement {
  const { t } = useTranslation('lists');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="reader-outline"
        label={t('picker.open', { name: pack.tradeName })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AddToListSheet pack={pack} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
