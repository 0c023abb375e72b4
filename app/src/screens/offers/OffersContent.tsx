import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import type { PackOffers } from '@medunitsa/domain/contract/offers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MaxFontScaleContext } from '../../components/common/fontScaleContext';
import { FilterPills } from '../../components/filters/FilterPills';
import { NoOpenPharmacies } from '../../components/filters/NoOpenPharmacies';
import { Pill } from '../../components/filters/Pill';
import { Column } from '../../components/layout/Column';
import { OffersMap } from '../../components/maps/OffersMap';
import { AnaloguesPill } from '../../components/medicines/AnaloguesPill';
import { OutOfStockMessage } from '../../components/medicines/OutOfStockMessage';
import { useGutter } from '../../hooks/useGutter';
import { setMakerFilter } from '../../store/makerFilterStore';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { CheaperEquivalentLink } from './CheaperEquivalentLink';
import { MakerSheet } from './MakerSheet';
import { OfferList } from './OfferList';
import { OffersToolbar } from './OffersToolbar';
import { OfferSummaryLine } from './OfferSummaryLine';
import { useOfferRows } from './useOfferRows';

/** Below this window height, divided by the font scale, the toolbar scrolls with the list. */
const MIN_HEIGHT_FOR_FIXED_TOOLBAR = 560;

interface Props {
  packOffers: PackOffers;
  cheaperPack: PricedPack | null;
  refetch: () => Promise<unknown>;
}

export function OffersContent({ packOffers, cheaperPack, refetch }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const { makerOptions, manufacturers, candidateRows, rows, summary } = useOfferRows(packOffers);
  const gutter = useGutter();
  const { height, fontScale } = useWindowDimensions();
  const [isMapShown, setIsMapShown] = useState(false);
  const [isMakerSheetOpen, setIsMakerSheetOpen] = useState(false);
  const { pack } = packOffers;
  const listProps = { pack, rows, summary, refetch };

  if (candidateRows.length === 0)
    return (
      <OfferList {...listProps} emptyMessage={<OutOfStockMessage medicineId={pack.medicineId} />} />
    );

  const makerCount = manufacturers.length;
  // A third pill can take another line from the map, so there it appears only while it applies.
  const showsMakerPill = makerOptions.length > 1 && (!isMapShown || makerCount > 0);
  const filterPills = (
    <FilterPills>
      {showsMakerPill && (
        <Pill
          variant="filter"
          label={makerCount > 0 ? t('makers.selected', { makerCount }) : t('makers.title')}
          isSelected={makerCount > 0}
          onPress={() => setIsMakerSheetOpen(true)}
        />
      )}
    </FilterPills>
  );
  const toolbar = (
    <OffersToolbar
      medicineId={pack.medicineId}
      isMapShown={isMapShown}
      onToggleMap={() => setIsMapShown(!isMapShown)}
    />
  );
  const isToolbarFixed = isMapShown || height / fontScale >= MIN_HEIGHT_FOR_FIXED_TOOLBAR;

  return (
    <>
      {isToolbarFixed && (
        <View style={{ paddingHorizontal: gutter }}>
          {toolbar}
          {isMapShown && filterPills}
        </View>
      )}
      {isMapShown && rows.length > 0 ? (
        <Column fills>
          <OffersMap pack={pack} rows={rows} />
        </Column>
      ) : (
        <OfferList
          {...listProps}
          header={
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              {!isToolbarFixed && toolbar}
              {!isMapShown && filterPills}
              {summary && <OfferSummaryLine pack={pack} summary={summary} />}
              {summary && cheaperPack && <CheaperEquivalentLink pack={cheaperPack} />}
            </MaxFontScaleContext>
          }
          emptyMessage={
            <NoOpenPharmacies candidates={candidateRows}>
              {!isMapShown && <AnaloguesPill medicineId={pack.medicineId} />}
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
