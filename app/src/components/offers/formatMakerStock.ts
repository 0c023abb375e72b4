import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Offer } from '@medunitsa/domain/contract/offers';
import { getManufacturer } from '@medunitsa/domain/offers/makers';
import { i18n } from '../../i18n/i18n';
import { joinWithDots } from '../../i18n/textFormat';

/** «Синтез · 12 уп.» */
export function formatMakerStock(pack: Pack, { medicineId, quantity }: Offer): string {
  return joinWithDots(
    getManufacturer(pack, medicineId),
    i18n.t('offers:row.quantity', { quantity }),
  );
}
