/** One maker's pack as a catalogue spells it, before normalisation. Missing text is empty. */
export interface CatalogueRow {
  tradeName: string;
  /** Ingredients joined by "+". */
  activeIngredients: string;
  form: string;
  dosage: string;
  packSize: number | null;
  /** Free text that holds the volume, mass or count of doses: «100 мл, флакон». */
  packText: string;
  manufacturer: string;
  barcode: string | null;
  /** Null when the catalogue does not say. */
  prescriptionRequired: boolean | null;
  /** Null when the catalogue does not say. */
  restricted: boolean | null;
}
