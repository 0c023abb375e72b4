import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import { buildPackSections } from '@medunitsa/domain/offers/packSections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { PackCard } from '../../components/medicines/PackCard';
import { formatPackTitle } from '../../components/medicines/packText';
import { Sheet } from '../../components/modals/Sheet';
import { usePacksQuery } from '../../hooks/usePacksQuery';

interface Props {
  suggestion: Suggestion;
  onPick: (pack: Pack) => void;
  onClose: () => void;
}

export function PackPickerSheet({ suggestion, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('lists');
  const query = usePacksQuery(suggestion.medicineId);
  const { preferredPacks, formGroups, unavailablePacks } = buildPackSections(
    query.data ?? [],
    'pack-price',
    suggestion.preferredMedicineIds,
  );
  const packs = [
    ...preferredPacks,
    ...formGroups.flatMap((group) => group.packs),
    ...unavailablePacks,
  ];
  return (
    <Sheet title={t('adding.choosePack')} onClose={onClose}>
      <Text variant="header" color="brand">
        {suggestion.tradeName}
      </Text>
      {!query.data && <QueryFallback query={query} />}
      {packs.map((pack) => (
        <PackCard
          key={pack.medicineId}
          pack={pack}
          title={formatPackTitle(pack)}
          description={pack.form}
          isHighlighted={preferredPacks.includes(pack)}
          onPress={() => onPick(pack)}
        />
      ))}
    </Sheet>
  );
}
