import type { PharmacyRow } from '@medunitsa/server/pharmacies/importPharmacies';
import { generateAddress, type SeedCity } from './seedAddresses';
import { hashToFraction, hashToInteger, pickByHash } from './seededRandom';

export interface SeedPharmacy extends PharmacyRow {
  /** The age of the pharmacy's latest upload. */
  stockAgeHours: number;
  /** Multiplies each medicine's typical price. */
  priceFactor: number;
  /** Multiplies each medicine's probability of being in stock. */
  assortmentFactor: number;
}

interface Chain {
  name: string;
  priceFactor: number;
  /** {branch} is the pharmacy's own number; {area} is the city's code. */
  phoneTemplate: string;
}

const CHAINS: Chain[] = [
  { name: 'Белая сова', priceFactor: 1.14, phoneTemplate: '{branch}' },
  { name: 'Таволга', priceFactor: 0.94, phoneTemplate: '{branch}; 8 800 000-01-01' },
  { name: 'Кедровая аптека', priceFactor: 1, phoneTemplate: '{branch}' },
  { name: 'Кипрей', priceFactor: 0.88, phoneTemplate: '+7 {area} 200-00-02' },
  { name: 'Аптека на углу', priceFactor: 1.08, phoneTemplate: '{branch}' },
  { name: 'Бадан', priceFactor: 0.97, phoneTemplate: '+7 {area} 200-00-03 доб. {extension}' },
  {
    name: 'Саранка',
    priceFactor: 1.03,
    phoneTemplate: '{branch}; +7 {area} 200-00-04 (справочная)',
  },
  { name: 'Семейная аптека «Золотой корень»', priceFactor: 1.2, phoneTemplate: '{branch}' },
];

const AREA_CODE_BY_REGION: Record<string, string> = {
  'novosibirsk-oblast': '383',
  'kemerovo-oblast': '384',
  'tomsk-oblast': '382',
  'omsk-oblast': '381',
  'tyumen-oblast': '345',
  'khanty-mansi': '346',
  khakassia: '390',
  'altai-republic': '388',
  'altai-krai': '385',
  'krasnoyarsk-krai': '391',
};

/** Assigned in order, so every city's first pharmacy is open all night. */
const OPENING_HOURS = [
  'круглосуточно',
  '08:00-22:00',
  'Mo-Fr 08:00-20:00; Sa-Su 09:00-18:00',
  '09:00-21:00',
  '08:00-02:00',
  'Mo-Fr 09:00-14:00,15:00-19:00; Sa 10:00-16:00',
  '08:00-21:00',
  '24/7',
  '08:00-24:00',
  'пн-сб с 8:00 до 21:00, вс выходной',
  '07:30-23:00',
  'Mo-Fr 08:00-21:00; Sa-Su 10:00-20:00',
  '10:00-22:00',
];

const NOVOSIBIRSK_PHARMACY_COUNT = 120;
const MIN_PHARMACY_COUNT = 2;
const RESIDENTS_PER_PHARMACY = 50_000;
export const PAUSED_PHARMACY_IDS = ['novosibirsk-5', 'novosibirsk-44'];
/** One pharmacy in this many has stale prices. */
const STALE_PHARMACY_INTERVAL = 19;

function countPharmacies(city: SeedCity): number {
  if (city.externalId === 'novosibirsk') return NOVOSIBIRSK_PHARMACY_COUNT;
  return MIN_PHARMACY_COUNT + Math.floor(city.population / RESIDENTS_PER_PHARMACY);
}

function generatePharmacy(city: SeedCity, index: number): SeedPharmacy {
  const branchNumber = index + 1;
  const id = `${city.externalId}-${branchNumber}`;
  const chain = CHAINS[index % CHAINS.length];
  const isStale = branchNumber % STALE_PHARMACY_INTERVAL === 0;
  return {
    lineNumber: branchNumber,
    id,
    cityId: city.externalId,
    name: chain.name,
    ...generateAddress(city, index, id),
    phone: chain.phoneTemplate
      .replace('{branch}', `+7 {area} ${hashToInteger(2_010_000, 2_999_999, id, 'phone')}`)
      .replace('{extension}', String(100 + branchNumber))
      .replaceAll('{area}', AREA_CODE_BY_REGION[city.regionId]),
    hours: OPENING_HOURS[index % OPENING_HOURS.length],
    stockAgeHours: isStale ? pickByHash([30, 52, 75], id, 'age') : 0,
    priceFactor: chain.priceFactor,
    assortmentFactor: 0.55 + 0.45 * hashToFraction(id, 'assortment'),
  };
}

/** Names, addresses and phone numbers are invented. */
export function generateSeedPharmacies(cities: SeedCity[]): SeedPharmacy[] {
  return cities.flatMap((city) =>
    Array.from({ length: countPharmacies(city) }, (_, index) => generatePharmacy(city, index)),
  );
}
