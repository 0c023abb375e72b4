import type { PackDescription } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

interface Props {
  /** The lines that are collected together. */
  lines: readonly PackDescription[];
}

export function PrescriptionReminder({ lines }: Props): ReactElement | null {
  const { t } = useTranslation('cart');
  if (lines.some((line) => line.prescriptionKnown && line.prescriptionRequired))
    return (
      <Tag tone="danger" icon="document-text-outline" label={t('group.prescriptionRequired')} />
    );
  if (lines.some((line) => !line.prescriptionKnown))
    return <Tag tone="brand" icon="document-text-outline" label={t('group.prescriptionUnknown')} />;
  return null;
}
