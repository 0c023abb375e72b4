import type { Pack } from '@medunitsa/domain/contract/catalogue';
import { getPackMedicineIds } from '@medunitsa/domain/sync/documentQueries';
import { isPackStarred } from '@medunitsa/domain/sync/favouriteEdits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playTapFeedback } from '../../services/haptics';
import { addFavourite, removeFavourite } from '../../store/collectionActions';
import { useCollectionsStore } from '../../store/collectionsStore';
import { showSnackbar } from '../../store/snackbarStore';
import { IconButton } from '../common/IconButton';

interface Props {
  pack: Pack;
  /** Set where un-starring also removes the button from the screen. */
  showsUndo?: boolean;
}

export function FavouriteButton({ pack, showsUndo }: Props): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const isStarred = useCollectionsStore(({ document }) =>
    isPackStarred(document, getPackMedicineIds(pack)),
  );
  const name = pack.tradeName;

  function toggleFavourite(): void {
    playTapFeedback();
    if (!isStarred) {
      addFavourite(pack);
      return;
    }
    removeFavourite(pack);
    if (showsUndo)
      showSnackbar(t('removed', { name }), {
        label: t('common:undo'),
        onPress: () => addFavourite(pack),
      });
  }

  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'star' : 'brand'}
      label={t(isStarred ? 'remove' : 'add', { name })}
      onPress={toggleFavourite}
    />
  );
}
