import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { Separator } from '../../components/common/Separator';
import { Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { Row } from '../../components/layout/Row';
import { OpenStateText } from '../../components/pharmacies/OpenStateText';
import { usePharmacyDistanceLabel } from '../../components/pharmacies/usePharmacyDistanceLabel';
import { usePosition } from '../../store/locationStore';
import { FactRow } from './FactRow';
import { PriceAgeText } from './PriceAgeText';

interface Props {
  pharmacy: Pharmacy;
  /** Undefined when unknown; null when the pharmacy has never uploaded stock. */
  pricesUpdatedAt: string | null | undefined;
}

export function OverviewCard({ pharmacy, pricesUpdatedAt }: Props): ReactElement {
  const { t } = useTranslation('pharmacy');
  const distance = usePharmacyDistanceLabel(pharmacy);
  const hasPosition = usePosition() !== null;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Decoration>
          <IconDisc icon="storefront-outline" size={48} />
        </Decoration>
        <Column gap="xs" fills>
          <Text role="heading" variant="section">
            {pharmacy.name}
          </Text>
          <Text selectable color="textSecondary">
            {pharmacy.address}
          </Text>
          {pharmacy.is24h && <Tag tone="success" icon="moon" label={t('is24h')} />}
        </Column>
      </Row>
      <Separator />
      <Column gap="sm">
        <FactRow icon="time-outline">
          <OpenStateText pharmacy={pharmacy} variant="body" />
        </FactRow>
        {distance !== undefined && (
          <FactRow icon="location-outline">
            <Text>{hasPosition ? t('distance', { distance }) : distance}</Text>
          </FactRow>
        )}
        {pricesUpdatedAt !== undefined && (
          <FactRow icon="pricetag-outline">
            <PriceAgeText
              pricesUpdatedAt={pricesUpdatedAt}
              utcOffsetMinutes={pharmacy.utcOffsetMinutes}
            />
          </FactRow>
        )}
        {!pharmacy.acceptsOrders && (
          <FactRow icon="cart-outline">
            <Text>{t('ordersNotAccepted')}</Text>
          </FactRow>
        )}
      </Column>
    </Card>
  );
}
