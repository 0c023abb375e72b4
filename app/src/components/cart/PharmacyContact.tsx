import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { CallButton } from '../call/CallButton';
import type { CallSubject } from '../call/callSubject';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { PharmacyHeading } from '../pharmacies/PharmacyHeading';
import { usePharmacyDistanceLabel } from '../pharmacies/usePharmacyDistanceLabel';

interface Props {
  /** May be in another city than the current one. */
  pharmacy: Pharmacy;
  callSubject: CallSubject;
}

export function PharmacyContact({ pharmacy, callSubject }: Props): ReactElement {
  const distanceLabel = usePharmacyDistanceLabel(pharmacy);
  return (
    <Row>
      <Column fills>
        <PharmacyHeading pharmacy={pharmacy} distanceLabel={distanceLabel} />
      </Column>
      <CallButton pharmacy={pharmacy} subject={callSubject} />
    </Row>
  );
}
