import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouriteButton } from '../../components/favourites/FavouriteButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AddToListButton } from '../../components/lists/AddToListButton';
import { formatPackDescription } from '../../components/medicines/packText';
import { PackDetailsSheet } from './PackDetailsSheet';

export function OffersHeader({ pack }: { pack: Pack }): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'details' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = formatPackDescription(pack);
  return (
    <>
      <ScreenHeader
        title={pack.tradeName}
        subtitle={description}
        titleAction={{
          label: t('open', { name: pack.tradeName, description }),
          onPress: () => setIsSheetOpen(true),
        }}
        actions={
          <>
            <AddToListButton pack={pack} />
            <FavouriteButton pack={pack} />
          </>
        }
      />
      {isSheetOpen && <PackDetailsSheet pack={pack} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
