import { buildCartLine } from '@medunitsa/domain/cart/cart';
import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { getListCoverage } from '@medunitsa/domain/lists/listCoverage';
import type { ListRow } from '@medunitsa/domain/lists/listRows';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { AddAvailableButton } from '../../components/cart/AddAvailableButton';
import { LineSummary } from '../../components/cart/LineSummary';
import { Card } from '../../components/common/Card';
import { Separator } from '../../components/common/Separator';
import { Column } from '../../components/layout/Column';
import { PrescriptionTag } from '../../components/medicines/PrescriptionTag';
import { PharmacyContact } from '../../components/pharmacies/PharmacyContact';
import { CoverageSummary } from './CoverageSummary';
import { ShortageLine } from './ShortageLine';

const COLLAPSED_SHORTAGE_COUNT = 3;

interface Props {
  row: ListRow;
  /** The whole list in display order, from which a call offers the next pharmacy. */
  rows: readonly ListRow[];
  items: readonly ListItemOffers[];
}

export const ResultCard = memo(function ResultCard({ row, rows, items }: Props): ReactElement {
  const { pharmacy } = row;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [pharmacy.id]);
  const isBest = row === rows[0] && row.coveredCount > 0;

  const { covered, short, missing } = getListCoverage(items, row);
  const selections = covered.map(({ item: { pack, qty }, offer }) => ({ pack, offer, qty }));
  const shortages = [
    ...short.map(({ item, offer }) => ({ item, available: offer.quantity })),
    ...missing.map((item) => ({ item, available: 0 })),
  ];
  const visibleShortages = isExpanded ? shortages : shortages.slice(0, COLLAPSED_SHORTAGE_COUNT);

  return (
    <Card testID="list-result" isHighlighted={isBest}>
      <PharmacyContact pharmacy={pharmacy} callSubject={{ kind: 'list', items, rows }} />
      <Separator />
      <Column gap="sm">
        <CoverageSummary
          row={row}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          selections.map((selection) => (
            <LineSummary key={selection.pack.medicineId} line={buildCartLine(selection)}>
              <PrescriptionTag pack={selection.pack} />
            </LineSummary>
          ))}
        {visibleShortages.map((shortage) => (
          <ShortageLine key={shortage.item.medicineId} {...shortage} />
        ))}
      </Column>
      <AddAvailableButton
        pharmacy={pharmacy}
        selections={selections}
        itemCount={items.length}
        isPrimary={isBest}
      />
    </Card>
  );
});
