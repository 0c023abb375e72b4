import { MAX_LINE_QUANTITY } from '@medunitsa/domain/contract/limits';
import type { ListLine } from '@medunitsa/domain/lists/listLines';
import { getPackMedicineIds } from '@medunitsa/domain/sync/documentQueries';
import { removeListItem, setListItemQuantity } from '@medunitsa/domain/sync/listEdits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PackSummary } from '../../components/collections/PackSummary';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Stepper } from '../../components/controls/Stepper';
import { SwipeToDelete } from '../../components/controls/SwipeToDelete';
import { saveUnpricedPack } from '../../store/collectionPacksStore';
import { editCollections } from '../../store/collectionsStore';
import { showSnackbar } from '../../store/snackbarStore';
import { spacing } from '../../theme';

interface Props {
  listId: string;
  line: ListLine;
}

export function ListLineCard({ listId, line }: Props): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { pack } = line;
  const name = pack?.tradeName ?? t('detail.unknownPack');
  const packMedicineIds = pack ? getPackMedicineIds(pack) : [line.medicineId];

  function setQuantity(qty: number): void {
    // The sum of one pack's merged items can be above the limit.
    const edit = { listId, packMedicineIds, qty: Math.min(qty, MAX_LINE_QUANTITY) };
    editCollections((document, now) => setListItemQuantity(document, edit, now));
  }

  function restoreLine(): void {
    setQuantity(line.qty);
    if (pack) saveUnpricedPack(pack);
  }

  function removeLine(): void {
    editCollections((document, now) => removeListItem(document, { listId, packMedicineIds }, now));
    showSnackbar(t('detail.removed', { name }), { label: t('common:undo'), onPress: restoreLine });
  }

  return (
    <SwipeToDelete onDelete={removeLine}>
      <Card testID="list-line" style={styles.card}>
        <View style={styles.description}>
          {pack ? <PackSummary pack={pack} /> : <Text color="textSecondary">{name}</Text>}
        </View>
        <Stepper
          value={line.qty}
          maxValue={MAX_LINE_QUANTITY}
          itemName={name}
          onChange={(qty) => (qty === 0 ? removeLine() : setQuantity(qty))}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
