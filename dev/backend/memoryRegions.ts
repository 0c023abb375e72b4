import type { Region } from '@medunitsa/domain/contract/regions';

/** A sample of the server's regions that covers its three UTC offsets. */
export const MEMORY_REGIONS: Region[] = [
  {
    id: 'novosibirsk-oblast',
    name: 'Новосибирская область',
    cities: [
      {
        id: 'novosibirsk',
        regionId: 'novosibirsk-oblast',
        name: 'Новосибирск',
        namePrepositional: 'Новосибирске',
        lat: 55.0282,
        lon: 82.9211,
        utcOffsetMinutes: 420,
      },
      {
        id: 'berdsk',
        regionId: 'novosibirsk-oblast',
        name: 'Бердск',
        namePrepositional: 'Бердске',
        lat: 54.7582,
        lon: 83.1071,
        utcOffsetMinutes: 420,
      },
    ],
  },
  {
    id: 'tomsk-oblast',
    name: 'Томская область',
    cities: [
      {
        id: 'tomsk',
        regionId: 'tomsk-oblast',
        name: 'Томск',
        namePrepositional: 'Томске',
        lat: 56.4846,
        lon: 84.9482,
        utcOffsetMinutes: 420,
      },
    ],
  },
  {
    id: 'omsk-oblast',
    name: 'Омская область',
    cities: [
      {
        id: 'omsk',
        regionId: 'omsk-oblast',
        name: 'Омск',
        namePrepositional: 'Омске',
        lat: 54.9849,
        lon: 73.3675,
        utcOffsetMinutes: 360,
      },
    ],
  },
  {
    id: 'tyumen-oblast',
    name: 'Тюменская область',
    cities: [
      {
        id: 'tyumen',
        regionId: 'tyumen-oblast',
        name: 'Тюмень',
        namePrepositional: 'Тюмени',
        lat: 57.153,
        lon: 65.5344,
        utcOffsetMinutes: 300,
      },
    ],
  },
];
