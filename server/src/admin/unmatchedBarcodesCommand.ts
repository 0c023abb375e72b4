import { quoteCell } from '../files/tableFile';
import { listUnmatchedBarcodes } from '../stock/unmatchedBarcodes';
import type { AdminCommand } from './adminCommand';

export const unmatchedBarcodesCommand: AdminCommand = {
  name: 'unmatched-barcodes',
  description: 'Показать, что есть в аптеках и чего нет в каталоге',
  async runCommand({ db, printLine }) {
    printLine(['Штрихкод', 'Аптек', 'Причина', 'Название в аптеке'].join('\t'));
    for (const { barcode, pharmacyCount, isAmbiguous, name } of await listUnmatchedBarcodes(db)) {
      const cause = isAmbiguous ? 'у разных лекарств' : 'нет в каталоге';
      // The quotes keep a name such as "=A1" from becoming a formula in a spreadsheet.
      printLine([barcode, pharmacyCount, cause, name && quoteCell(name)].join('\t'));
    }
  },
};
