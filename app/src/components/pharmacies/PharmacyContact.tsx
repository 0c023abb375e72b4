import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import type { ReactElement } from 'react';
import { CallButton } from '../call/CallButton';
import type { CallSubject } from '../call/callSubject';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { PharmacyHeading } from './PharmacyHeading';
import { usePharmacyDistanceLabel } from './usePharmacyDistanceLabel';

interface Props {
  /** May be in another city than the current one. */
  pharmacy: Pharmacy;
  callSubject: CallSubject;
}

export function PharmacyContact({ pharmacy, callSubject }: Props): ReactElement {
  const distanceLabel = usePharmacyDistanceLabel(pharmacy);
  const isNarrow = useIsNarrowLayout();
  const heading = <PharmacyHeading pharmacy={pharmacy} distanceLabel={distanceLabel} />;

  if (isNarrow) {
    return (
      <Column gap="sm">
        {heading}
        <CallButton variant="button" pharmacy={pharmacy} subject={callSubject} />
      </Column>
    );
  }
  return (
    <Row>
      <Column fills>{heading}</Column>
      <CallButton pharmacy={pharmacy} subject={callSubject} />
    </Row>
  );
}
