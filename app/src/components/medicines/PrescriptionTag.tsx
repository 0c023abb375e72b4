import type { PackDescription } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

export function PrescriptionTag({ pack }: { pack: PackDescription }): ReactElement | null {
  const { t } = useTranslation('medicine');
  if (!pack.prescriptionKnown)
    return <Tag tone="brand" icon="document-text-outline" label={t('prescription.unknown')} />;
  if (pack.prescriptionRequired)
    return <Tag tone="danger" icon="document-text-outline" label={t('prescription.required')} />;
  return null;
}
