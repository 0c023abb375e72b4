import type { Pack, ProductPack } from '@medunitsa/domain/contract/catalogue';
import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import type { Offer } from '@medunitsa/domain/contract/offers';
import type { DayHours, Pharmacy, WeeklyHours } from '@medunitsa/domain/contract/pharmacies';
import type { Coordinates } from '@medunitsa/domain/geo/distance';
import type { CityContext } from '@medunitsa/domain/offers/pharmacyCandidates';

export const CITY_CENTRE: Coordinates = { lat: 55.03, lon: 82.92 };
const KM_PER_LATITUDE_DEGREE = 111.195;

/** A point `distanceKm` north of `CITY_CENTRE`. */
export function buildCoordinates(distanceKm: number): Coordinates {
  return { lat: CITY_CENTRE.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon: CITY_CENTRE.lon };
}

/** The same hours on every weekday, except those in `overrides`. */
export function buildWeeklyHours(
  dayHours: DayHours | null,
  overrides: Partial<WeeklyHours> = {},
): WeeklyHours {
  return {
    1: dayHours,
    2: dayHours,
    3: dayHours,
    4: dayHours,
    5: dayHours,
    6: dayHours,
    7: dayHours,
    ...overrides,
  };
}

/** A pharmacy at the centre of Novosibirsk that is open 09:00–21:00 daily and accepts orders. */
export function buildPharmacy(overrides: Partial<Pharmacy> = {}): Pharmacy {
  const phone = overrides.phone ?? overrides.phones?.[0].number ?? '+73832239865';
  return {
    id: 'pharmacy-1',
    cityId: 'novosibirsk',
    name: 'Аптека № 1',
    address: 'Красный проспект, 15',
    phone,
    phones: [{ number: phone, extension: null, kind: 'branch', label: null }],
    ...CITY_CENTRE,
    hours: buildWeeklyHours(
      overrides.is24h ? { open: '00:00', close: '24:00' } : { open: '09:00', close: '21:00' },
    ),
    is24h: false,
    utcOffsetMinutes: 420,
    acceptsOrders: true,
    ...overrides,
  };
}

export function buildPack(overrides: Partial<Pack> = {}): Pack {
  const medicineId = overrides.medicineId ?? overrides.makers?.[0].medicineId ?? '1';
  return {
    medicineId,
    makers: [{ medicineId, manufacturer: 'Фармстандарт' }],
    tradeName: 'Парацетамол',
    activeIngredients: ['Парацетамол'],
    form: 'таблетки',
    dosage: '500 мг',
    packLabel: '№ 10',
    packSize: 10,
    amount: 10,
    unit: 'piece',
    prescriptionRequired: false,
    prescriptionKnown: true,
    restricted: false,
    ...overrides,
  };
}

export function buildProductPack(overrides: Partial<ProductPack> = {}): ProductPack {
  const pharmacyCount = overrides.lowestPrice === null ? 0 : 1;
  return {
    ...buildPack(overrides),
    lowestPrice: 10_000,
    pharmacyCount,
    openPharmacyCount: pharmacyCount,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    pharmacyId: 'pharmacy-1',
    medicineId: '1',
    price: 10_000,
    quantity: 5,
    updatedAt: '2027-01-07T07:30:00.000Z',
    ...overrides,
  };
}

/** One pack of `medicineId`, which is also the default medicine of each of `offers`. */
export function buildListItem(
  medicineId: string,
  offers: Partial<Offer>[],
  overrides: Partial<ListItemOffers> = {},
): ListItemOffers {
  return {
    medicineId,
    qty: 1,
    pack: buildPack({ medicineId }),
    offers: offers.map((offer) => buildOffer({ medicineId, ...offer })),
    ...overrides,
  };
}

export function buildCityContext(
  pharmacies: readonly Pharmacy[],
  position: Coordinates | null = null,
): CityContext {
  return {
    pharmaciesById: new Map(pharmacies.map((pharmacy) => [pharmacy.id, pharmacy])),
    cityCentre: CITY_CENTRE,
    position,
  };
}
