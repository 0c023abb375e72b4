import { sortOfferRows, type OfferRow } from '@medunitsa/domain/offers/offerRows';
import { useState } from 'react';

interface PinSelection {
  /** The rows of the tapped pin, cheapest first. */
  pinRows: OfferRow[];
  selectedRow: OfferRow | undefined;
  /** An empty `pinRows` clears the selection. */
  selectPin: (pinRows: readonly OfferRow[], selectedIndex?: number) => void;
}

/** Stores pharmacy ids, so that the selection follows a refresh or a filter of `rows`. */
export function usePinSelection(rows: readonly OfferRow[]): PinSelection {
  const [pharmacyIds, setPharmacyIds] = useState<string[]>([]);
  const [selectedId, setSelectedId] = useState<string>();
  const pinRows = sortOfferRows(
    rows.filter((row) => pharmacyIds.includes(row.pharmacy.id)),
    'price',
  );
  return {
    pinRows,
    selectedRow: pinRows.find((row) => row.pharmacy.id === selectedId) ?? pinRows.at(0),
    selectPin(newPinRows, selectedIndex = 0) {
      setPharmacyIds(newPinRows.map((row) => row.pharmacy.id));
      setSelectedId(newPinRows.at(selectedIndex)?.pharmacy.id);
    },
  };
}
