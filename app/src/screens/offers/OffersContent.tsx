import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import type { PackOffers } from '@medunitsa/domain/contract/offers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/filters/FilterPills';
import { NoOpenPharmacies } from '../../components/filters/NoOpenPharmacies';
import { Pill } from '../../components/filters/Pill';
import { Column } from '../../components/layout/Column';
import { OffersMap } from '../../components/maps/OffersMap';
import { AnaloguesPill } from '../../components/medicines/AnaloguesPill';
import { OutOfStockMessage } from '../../components/medicines/OutOfStockMessage';
import { setMakerFilter } from '../../store/makerFilterStore';
import { CheaperEquivalentLink } from './CheaperEquivalentLink';
import { MakerSheet } from './MakerSheet';
import { OfferList } from './OfferList';
import { OffersToolbar } from './OffersToolbar';
import { OfferSummaryLine } from './OfferSummaryLine';
import { useOfferRows } from './useOfferRows';

interface Props {
  packOffers: PackOffers;
  cheaperPack: PricedPack | null;
  refetch: () => Promise<unknown>;
}

export function OffersContent({ packOffers, cheaperPack, refetch }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const { makerOptions, manufacturers, candidateRows, rows, summary } = useOfferRows(packOffers);
  const [isMapShown, setIsMapShown] = useState(false);
  const [isMakerSheetOpen, setIsMakerSheetOpen] = useState(false);
  const { pack } = packOffers;
  const listProps = { pack, rows, summary, refetch };

  if (candidateRows.length === 0)
    return (
      <OfferList {...listProps} emptyMessage={<OutOfStockMessage medicineId={pack.medicineId} />} />
    );

  const makerCount = manufacturers.length;
  const filterPills = (
    <FilterPills>
      {makerOptions.length > 1 && (
        <Pill
          variant="filter"
          label={makerCount > 0 ? t('makers.selected', { makerCount }) : t('makers.title')}
          isSelected={makerCount > 0}
          onPress={() => setIsMakerSheetOpen(true)}
        />
      )}
    </FilterPills>
  );
  return (
    <>
      <OffersToolbar
        summary={summary}
        isMapShown={isMapShown}
        onToggleMap={() => setIsMapShown(!isMapShown)}
      >
        {isMapShown && filterPills}
      </OffersToolbar>
      {isMapShown && rows.length > 0 ? (
        <Column fills>
          <OffersMap pack={pack} rows={rows} />
        </Column>
      ) : (
        <OfferList
          {...listProps}
          header={
            <>
              {!isMapShown && filterPills}
              {summary && <OfferSummaryLine pack={pack} summary={summary} />}
              {summary && cheaperPack && <CheaperEquivalentLink pack={cheaperPack} />}
            </>
          }
          emptyMessage={
            <NoOpenPharmacies candidates={candidateRows}>
              <AnaloguesPill medicineId={pack.medicineId} />
            </NoOpenPharmacies>
          }
        />
      )}
      {isMakerSheetOpen && (
        <MakerSheet
          options={makerOptions}
          manufacturers={manufacturers}
          onChange={(names) => setMakerFilter(pack.medicineId, names)}
          onClose={() => setIsMakerSheetOpen(false)}
        />
      )}
    </>
  );
}
