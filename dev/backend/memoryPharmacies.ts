import type { PharmacyDetails, PharmacyDirectory } from '@medunitsa/domain/contract/pharmacies';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import type { City } from '@medunitsa/domain/contract/regions';
import { MEMORY_REGIONS } from './memoryRegions';
import type { MemoryState, PharmacyRecord } from './memoryState';

export function getCity(cityId: string): City {
  const city = MEMORY_REGIONS.flatMap(({ cities }) => cities).find(({ id }) => id === cityId);
  if (city) return city;
  throw new ProblemError({ status: 404, code: 'city-not-found', detail: 'Город не найден' });
}

export function getPharmacyRecord(state: MemoryState, pharmacyId: string): PharmacyRecord {
  const record = state.pharmacies.get(pharmacyId);
  if (record) return record;
  throw new ProblemError({ status: 404, code: 'pharmacy-not-found', detail: 'Аптека не найдена' });
}

export function listPharmacyRecords(state: MemoryState, cityId: string): PharmacyRecord[] {
  const city = getCity(cityId);
  return [...state.pharmacies.values()].filter(({ pharmacy }) => pharmacy.cityId === city.id);
}

export function getPharmacyDirectory(state: MemoryState, cityId: string): PharmacyDirectory {
  const pharmacies = listPharmacyRecords(state, cityId).map(({ pharmacy }) => pharmacy);
  return { version: state.directoryVersion, pharmacies };
}

export function getPharmacyDetails(state: MemoryState, pharmacyId: string): PharmacyDetails {
  const { pharmacy, stockUpdatedAt } = getPharmacyRecord(state, pharmacyId);
  return { ...pharmacy, pricesUpdatedAt: stockUpdatedAt };
}
