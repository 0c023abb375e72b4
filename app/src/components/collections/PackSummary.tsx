import type { PackDescription } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement, ReactNode } from 'react';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { formatPackDescription } from '../medicines/packText';
import { PrescriptionTag } from '../medicines/PrescriptionTag';

interface Props {
  pack: PackDescription;
  /** A line below the description. */
  children?: ReactNode;
}

export function PackSummary({ pack, children }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="cardTitle">{pack.tradeName}</Text>
      <Text color="textSecondary">{formatPackDescription(pack)}</Text>
      {children}
      <PrescriptionTag pack={pack} />
    </Column>
  );
}
