import type { Pack } from '../contract/catalogue';
import type { CatalogueRow } from './catalogueRow';
import { formatDecimalCommas } from './decimals';
import { calculatePackAmount } from './packAmount';
import { getContentsKey, parsePackContents } from './packContents';
import { formatPackLabel } from './packLabel';
import { formatForm, getFormKey } from './releaseForm';
import { splitDescription } from './splitDescription';
import { getStrengthKey } from './strength';
import { getProductKey } from './tradeName';

export interface NormalisedRow extends Pick<
  Pack,
  'form' | 'dosage' | 'packSize' | 'packLabel' | 'amount' | 'unit'
> {
  productKey: string;
  formKey: string;
  strengthKey: string;
  /** Equal for the rows of one pack. */
  packKey: string;
}

export function normaliseRow(row: CatalogueRow): NormalisedRow {
  const description = splitDescription(row);
  const { dosage, packText } = description;
  const form = formatDecimalCommas(formatForm(description.form));
  const contents = parsePackContents({ form, dosage, packText });
  const { packSize } = row;
  const productKey = getProductKey(row.tradeName);
  const formKey = getFormKey(form);
  const strengthKey = getStrengthKey({ dosage, form });
  return {
    productKey,
    formKey,
    strengthKey,
    packKey: [productKey, formKey, strengthKey, packSize, getContentsKey(contents)].join('|'),
    form,
    dosage,
    packSize: packSize ?? 1,
    packLabel: formatPackLabel(contents, packSize),
    ...calculatePackAmount({ form, strengthKey, netMeasures: contents.netMeasures, packSize }),
  };
}
