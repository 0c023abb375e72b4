import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { MakerOption } from '@medunitsa/domain/offers/makers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Checkbox } from '../../components/controls/Checkbox';
import { Sheet } from '../../components/modals/Sheet';

interface Props {
  options: readonly MakerOption[];
  manufacturers: readonly string[];
  onChange: (manufacturers: string[]) => void;
  onClose: () => void;
}

export function MakerSheet({ options, manufacturers, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'makers' });

  function toggleManufacturer(manufacturer: string): void {
    onChange(
      manufacturers.includes(manufacturer)
        ? manufacturers.filter((name) => name !== manufacturer)
        : [...manufacturers, manufacturer],
    );
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Checkbox
        label={t('any')}
        isChecked={manufacturers.length === 0}
        onChange={() => onChange([])}
      />
      {options.map(({ manufacturer, lowestPrice, pharmacyCount }) => (
        <Checkbox
          key={manufacturer}
          label={manufacturer || t('unknown')}
          caption={t('option', { price: formatRoubles(lowestPrice), count: pharmacyCount })}
          isChecked={manufacturers.includes(manufacturer)}
          onChange={() => toggleManufacturer(manufacturer)}
        />
      ))}
      <Button label={t('done')} onPress={onClose} />
    </Sheet>
  );
}
