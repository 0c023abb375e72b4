import { issuePharmacyKey, revokePharmacyKeys } from '../pharmacies/pharmacyKeys';
import { setPharmacyClosed } from '../pharmacies/setPharmacyClosed';
import type { AdminCommand } from './adminCommand';

export const issueKeyCommand: AdminCommand = {
  name: 'issue-key',
  operand: 'ID...',
  description: 'Выдать один ключ для одной или нескольких аптек',
  async runCommand({ db, printLine }, pharmacyIds) {
    const key = await issuePharmacyKey(db, pharmacyIds);
    printLine('Сохраните ключ: показать его ещё раз нельзя');
    printLine(key);
  },
};

export const revokeKeysCommand: AdminCommand = {
  name: 'revoke-keys',
  operand: 'ID',
  description: 'Отозвать доступ всех ключей к аптеке',
  async runCommand({ db, printLine }, [pharmacyId]) {
    const { revokedCount, otherPharmacyIds } = await revokePharmacyKeys(db, pharmacyId);
    printLine(`Отозвано ключей: ${revokedCount}`);
    if (otherPharmacyIds.length > 0) {
      printLine(`Эти ключи по-прежнему действуют для аптек: ${otherPharmacyIds.join(', ')}`);
    }
  },
};

export const closePharmacyCommand: AdminCommand = {
  name: 'close-pharmacy',
  operand: 'ID',
  description: 'Убрать аптеку из справочника и предложений',
  async runCommand({ db, printLine }, [pharmacyId]) {
    await setPharmacyClosed(db, pharmacyId, true);
    printLine(`Аптека «${pharmacyId}» убрана из справочника и предложений`);
  },
};

export const reopenPharmacyCommand: AdminCommand = {
  name: 'reopen-pharmacy',
  operand: 'ID',
  description: 'Вернуть закрытую аптеку',
  async runCommand({ db, printLine }, [pharmacyId]) {
    await setPharmacyClosed(db, pharmacyId, false);
    printLine(`Аптека «${pharmacyId}» снова в справочнике`);
  },
};
