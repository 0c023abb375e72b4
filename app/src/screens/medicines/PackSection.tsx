import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column } from '../../components/layout/Column';
import { PackCard } from '../../components/medicines/PackCard';
import { formatPackTitle } from '../../components/medicines/packText';
import { SectionTitle } from './SectionTitle';

interface Props {
  title: string;
  packs: readonly PricedPack[];
  /** Set when `title` does not name the form. */
  showsForm?: boolean;
  isHighlighted?: boolean;
}

export function PackSection({
  title,
  packs,
  showsForm,
  isHighlighted,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  if (packs.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      {packs.map((pack) => (
        <PackCard
          key={pack.medicineId}
          pack={pack}
          title={formatPackTitle(pack)}
          description={showsForm ? pack.form : ''}
          isHighlighted={isHighlighted}
          onPress={() => navigation.navigate('Offers', { medicineId: pack.medicineId })}
        />
      ))}
    </Column>
  );
}
