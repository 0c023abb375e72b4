import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import { buildPackSections } from '@medunitsa/domain/offers/packSections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { capitaliseText } from '../../i18n/textFormat';
import { usePreferencesStore } from '../../store/preferencesStore';
import { PackSection } from './PackSection';

interface Props {
  packs: readonly PricedPack[];
  preferredMedicineIds?: readonly string[];
}

export function PackSectionList({ packs, preferredMedicineIds }: Props): ReactElement {
  const { t } = useTranslation('medicine');
  const packSort = usePreferencesStore((state) => state.packSort);
  const sections = buildPackSections(packs, packSort, preferredMedicineIds);
  return (
    <>
      <PackSection
        showsForm
        isHighlighted
        title={t('sections.preferred')}
        packs={sections.preferredPacks}
      />
      {sections.formGroups.map((group) => (
        <PackSection
          key={group.form}
          title={capitaliseText(group.form) || t('sections.unknownForm')}
          packs={group.packs}
        />
      ))}
      <PackSection showsForm title={t('outOfStock')} packs={sections.unavailablePacks} />
    </>
  );
}
