import type { PricedPack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DOT_SEPARATOR } from '../../i18n/textFormat';
import { Text } from '../common/Text';

/** «В 12 аптеках · открыто 5» */
export function PackAvailability({ pack }: { pack: PricedPack | ProductPack }): ReactElement {
  const { t } = useTranslation('medicine');
  if (pack.lowestPrice === null) {
    return (
      <Text variant="caption" weight="medium" color="warning">
        {t('outOfStock')}
      </Text>
    );
  }
  const openCount = 'openPharmacyCount' in pack ? pack.openPharmacyCount : null;
  return (
    <Text variant="caption" color="textSecondary">
      {t('pharmacyCount', { count: pack.pharmacyCount })}
      {openCount !== null && DOT_SEPARATOR}
      {openCount !== null && (
        <Text variant="caption" weight="medium" color={openCount > 0 ? 'success' : 'warning'}>
          {openCount > 0 ? t('openCount', { count: openCount }) : t('noneOpen')}
        </Text>
      )}
    </Text>
  );
}
