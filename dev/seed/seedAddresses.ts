import type { Coordinates } from '@medunitsa/domain/geo/distance';
import { hashToFraction, hashToInteger } from './seededRandom';

export interface SeedCity extends Coordinates {
  externalId: string;
  regionId: string;
  population: number;
}

interface Street extends Coordinates {
  name: string;
}

const KM_PER_DEGREE_OF_LATITUDE = 111;
const STREET_RADIUS_KM = 0.7;

/** Approximate positions, which keep pharmacies in the districts and out of the Ob. */
const NOVOSIBIRSK_STREETS: Street[] = [
  { name: 'Красный проспект', lat: 55.0415, lon: 82.9174 },
  { name: 'улица Ленина', lat: 55.0295, lon: 82.9085 },
  { name: 'проспект Карла Маркса', lat: 54.9877, lon: 82.9035 },
  { name: 'улица Гоголя', lat: 55.0438, lon: 82.9365 },
  { name: 'улица Кирова', lat: 55.0143, lon: 82.9495 },
  { name: 'Вокзальная магистраль', lat: 55.0325, lon: 82.9075 },
  { name: 'улица Богдана Хмельницкого', lat: 55.0778, lon: 82.9575 },
  { name: 'улица Титова', lat: 54.9818, lon: 82.8735 },
  { name: 'улица Дуси Ковальчук', lat: 55.0598, lon: 82.9125 },
  { name: 'улица Бориса Богаткова', lat: 55.0308, lon: 82.9725 },
  { name: 'Морской проспект', lat: 54.8385, lon: 83.1035 },
  { name: 'проспект Дзержинского', lat: 55.0515, lon: 82.9745 },
  { name: 'улица Станиславского', lat: 54.9765, lon: 82.8725 },
  { name: 'улица Немировича-Данченко', lat: 54.9705, lon: 82.8955 },
  { name: 'улица Зорге', lat: 54.9385, lon: 82.9055 },
  { name: 'улица Кропоткина', lat: 55.0548, lon: 82.9395 },
  { name: 'Широкая улица', lat: 54.9915, lon: 82.8455 },
  { name: 'улица Фрунзе', lat: 55.0385, lon: 82.9405 },
  { name: 'Первомайская улица', lat: 54.9625, lon: 83.0905 },
  { name: 'Выборная улица', lat: 54.9935, lon: 83.0135 },
  { name: 'улица Тюленина', lat: 55.1085, lon: 82.9575 },
  { name: 'Русская улица', lat: 54.8625, lon: 83.0845 },
  { name: 'улица Высоцкого', lat: 55.0345, lon: 83.0175 },
];

const COMMON_STREET_NAMES = [
  'улица Ленина',
  'Советская улица',
  'улица Мира',
  'Октябрьская улица',
  'улица Гагарина',
  'Комсомольская улица',
  'улица Кирова',
  'Молодёжная улица',
  'улица Пушкина',
  'Сибирская улица',
  'улица Строителей',
  'Школьная улица',
  'улица 50 лет Победы',
];

function generatePosition(centre: Coordinates, radiusKm: number, pharmacyId: string): Coordinates {
  const angle = 2 * Math.PI * hashToFraction(pharmacyId, 'angle');
  const degrees = (radiusKm * hashToFraction(pharmacyId, 'distance')) / KM_PER_DEGREE_OF_LATITUDE;
  const lat = centre.lat + degrees * Math.sin(angle);
  const lon = centre.lon + (degrees * Math.cos(angle)) / Math.cos((centre.lat * Math.PI) / 180);
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

/** Each pass through the streets takes the next 20 numbers, so no two pharmacies share an address. */
function generateHouseNumber(index: number, streetCount: number, pharmacyId: string): number {
  return Math.floor(index / streetCount) * 20 + hashToInteger(1, 20, pharmacyId, 'house');
}

/** `index` is the pharmacy's index within `city`. */
export function generateAddress(
  city: SeedCity,
  index: number,
  pharmacyId: string,
): Coordinates & { address: string } {
  if (city.externalId === 'novosibirsk') {
    const streetCount = NOVOSIBIRSK_STREETS.length;
    const street = NOVOSIBIRSK_STREETS[index % streetCount];
    return {
      address: `${street.name}, ${generateHouseNumber(index, streetCount, pharmacyId)}`,
      ...generatePosition(street, STREET_RADIUS_KM, pharmacyId),
    };
  }
  const streetCount = COMMON_STREET_NAMES.length;
  const streetName = COMMON_STREET_NAMES[index % streetCount];
  const cityRadiusKm = Math.sqrt(city.population) / 150;
  return {
    address: `${streetName}, ${generateHouseNumber(index, streetCount, pharmacyId)}`,
    ...generatePosition(city, cityRadiusKm, pharmacyId),
  };
}
