import type { Pack } from '../contract/catalogue';
import type { CatalogueRow } from './catalogueRow';
import { calculatePackAmount } from './packAmount';
import { getContentsKey, parsePackContents } from './packContents';
import { formatPackLabel } from './packLabel';
import { completePackText, inferPackSize } from './packTextInference';
import { getFormKey } from './releaseForm';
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
  const { form, dosage } = description;
  const inferredPackSize = inferPackSize(description);
  const packSize = row.packSize ?? inferredPackSize;
  const contents = parsePackContents({
    form,
    dosage,
    packText: completePackText(description, packSize),
  });
  // With a pack size of 1, «бутылка (12)» is a box of twelve as often as «баллон (200)» is a count
  // of doses. Such a pack stays apart, shows the number and has no unit price.
  const isPackSizeAmbiguous = packSize === 1 && (inferredPackSize ?? 1) > 1;
  const sizeSuffix = isPackSizeAmbiguous ? ` (${inferredPackSize})` : '';

  const productKey = getProductKey(row.tradeName);
  const formKey = getFormKey(form);
  const strengthKey = getStrengthKey(description);
  return {
    productKey,
    formKey,
    strengthKey,
    packKey:
      [productKey, formKey, strengthKey, getContentsKey(contents), packSize].join('|') + sizeSuffix,
    form,
    dosage,
    packSize: packSize ?? 1,
    packLabel: formatPackLabel(contents, packSize) + sizeSuffix,
    ...calculatePackAmount({
      form,
      strengthKey,
      netMeasures: contents.netMeasures,
      packSize: isPackSizeAmbiguous ? null : packSize,
    }),
  };
}
