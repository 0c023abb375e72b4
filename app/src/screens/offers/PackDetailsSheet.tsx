import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PackSummary } from '../../components/collections/PackSummary';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { Column } from '../../components/layout/Column';
import { formatIngredients } from '../../components/medicines/packText';
import { Sheet } from '../../components/modals/Sheet';

interface Props {
  pack: Pack;
  onClose: () => void;
}

/** Shows in full the names that the header and the rows truncate. */
export function PackDetailsSheet({ pack, onClose }: Props): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'details' });
  const manufacturers = new Set(pack.makers.map((maker) => maker.manufacturer).filter(Boolean));
  const details = [
    { label: t('ingredients'), value: formatIngredients(pack) },
    { label: t(manufacturers.size > 1 ? 'makers' : 'maker'), value: [...manufacturers].join('\n') },
  ].filter(({ value }) => value !== '');
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <PackSummary pack={pack} />
      {details.map(({ label, value }) => (
        <Column key={label}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text>{value}</Text>
        </Column>
      ))}
      <Button variant="tinted" label={t('close')} onPress={onClose} />
    </Sheet>
  );
}
