import { generatePhone } from '../../support/signInRequests';
import {
  allowAnyone,
  allowAnyPharmacy,
  allowAnyShopper,
  allowOwner,
  allowOwnPharmacy,
  defineCase,
  type RouteCase,
} from './routeCase';
import { MARKER_TEXT } from './routeScenario';

type RequestBuilder = RouteCase['buildRequest'];

const CITY_PARAMS = { city: 'novosibirsk' };

const selectMedicine: RequestBuilder = ({ medicine }) => ({
  params: { ...CITY_PARAMS, id: medicine.id },
});
const selectOrder: RequestBuilder = ({ order }) => ({ params: { id: order.id } });
const selectPharmacy: RequestBuilder = ({ pharmacy }) => ({ query: { pharmacy: pharmacy.id } });
const buildStockRequest: RequestBuilder = ({ pharmacy, medicine }) => ({
  query: { pharmacy: pharmacy.id, confirm: 'true' },
  body: { items: [{ barcode: medicine.barcode, quantity: 7, price: 45.9 }] },
});

const PUBLIC_CASES = [
  defineCase('GET /health', allowAnyone()),
  defineCase('GET /openapi.json', allowAnyone()),
  defineCase('GET /v1/regions', allowAnyone()),
  defineCase('GET /v1/pharmacies/:id', allowAnyone(), ({ pharmacy }) => ({
    params: { id: pharmacy.id },
  })),
  defineCase('GET /v1/cities/:city/pharmacies', allowAnyone(), () => ({ params: CITY_PARAMS })),
  defineCase('GET /v1/cities/:city/suggestions', allowAnyone(), () => ({
    params: CITY_PARAMS,
    query: { q: MARKER_TEXT },
  })),
  ...['packs', 'offers', 'analogues', 'cheaper-equivalent'].map((resource) =>
    defineCase(`GET /v1/cities/:city/medicines/:id/${resource}`, allowAnyone(), selectMedicine),
  ),
  defineCase('POST /v1/cities/:city/lowest-prices', allowAnyone(), ({ medicine }) => ({
    params: CITY_PARAMS,
    body: { medicineIds: [medicine.id] },
  })),
  defineCase('POST /v1/cities/:city/list-search', allowAnyone(), ({ medicine }) => ({
    params: CITY_PARAMS,
    body: { items: [{ medicineId: medicine.id, qty: 1 }] },
  })),
  defineCase('POST /v1/auth/codes', allowAnyone(), () => ({
    body: { phone: generatePhone(), consent: true },
  })),
  defineCase('POST /v1/auth/tokens', allowAnyone(), ({ challenge }) => ({ body: challenge })),
];

const SHOPPER_CASES = [
  defineCase('DELETE /v1/auth/tokens/current', allowAnyShopper(204)),
  defineCase('GET /v1/account', allowAnyShopper()),
  defineCase('PATCH /v1/account', allowAnyShopper(), () => ({ body: { name: MARKER_TEXT } })),
  defineCase('DELETE /v1/account', allowAnyShopper(204)),
  defineCase('PUT /v1/sync', allowAnyShopper(), ({ syncDocument }) => ({ body: syncDocument })),
  // A repeat of the owner's request: for another shopper, its id is taken.
  defineCase('POST /v1/orders', allowOwner(409), ({ orderRequest }) => ({ body: orderRequest })),
  defineCase('GET /v1/orders', allowAnyShopper()),
  defineCase('GET /v1/orders/:id', allowOwner(), selectOrder),
  defineCase('POST /v1/orders/:id/cancel', allowOwner(), selectOrder),
  // Another shopper gets `{order: null}`, as for an unused id.
  defineCase('POST /v1/orders/:id/settle', allowAnyShopper(), selectOrder),
];

const COUNTER_API_CASES = [
  defineCase('GET /v1/counter/orders', allowAnyPharmacy(), () => ({ query: { cursor: '0' } })),
  defineCase('GET /v1/counter/orders/search', allowAnyPharmacy(), ({ order }) => ({
    query: { number: order.number },
  })),
  defineCase('POST /v1/counter/orders/:id/status', allowOwnPharmacy(), ({ order, medicine }) => ({
    params: { id: order.id },
    body: {
      status: 'rejected',
      confirm: false,
      reason: MARKER_TEXT,
      missingMedicineIds: [medicine.id],
    },
  })),
  defineCase('GET /v1/counter/pharmacies', allowAnyPharmacy()),
  defineCase('PATCH /v1/counter/pharmacies/:id', allowOwnPharmacy(), ({ pharmacy }) => ({
    params: { id: pharmacy.id },
    body: { areOrdersPaused: true },
  })),
  defineCase('PUT /v1/counter/stock', allowOwnPharmacy(), buildStockRequest),
  defineCase('PATCH /v1/counter/stock', allowOwnPharmacy(), buildStockRequest),
];

const COUNTER_PAGE_CASES = [
  defineCase('GET /counter/assets/counter.js', allowAnyone()),
  defineCase('GET /counter/assets/counter.css', allowAnyone()),
  defineCase('GET /counter/assets/icon.svg', allowAnyone()),
  defineCase('GET /counter/', allowAnyone(302)),
  defineCase('GET /counter/session', allowAnyone(302)),
  defineCase('POST /counter/session', allowAnyone(303), ({ pharmacy }) => ({
    form: { key: pharmacy.key },
  })),
  defineCase('POST /counter/sign-out', allowAnyone(303)),
  // Without a cookie this is the sign-in form; a shopper's token in the cookie is a wrong key.
  defineCase('GET /counter', allowAnyPharmacy(200), ({ order }) => ({
    query: { number: order.number },
  })),
  defineCase('GET /counter/board', allowOwnPharmacy(), selectPharmacy),
  defineCase('GET /counter/scope-bar', allowOwnPharmacy(), selectPharmacy),
  defineCase('GET /counter/pharmacies', allowAnyPharmacy(), () => ({ query: { q: 'Ленина' } })),
  defineCase('POST /counter/orders/:id/status', allowOwnPharmacy(303), ({ order, medicine }) => ({
    params: { id: order.id },
    form: { status: 'rejected', reason: MARKER_TEXT, missingMedicineIds: medicine.id },
  })),
  defineCase('POST /counter/pause', allowOwnPharmacy(303), ({ pharmacy }) => ({
    form: { pharmacyId: pharmacy.id, isPaused: 'true' },
  })),
  defineCase('GET /counter/stock', allowOwnPharmacy(), selectPharmacy),
  defineCase('POST /counter/stock', allowOwnPharmacy(), ({ pharmacy, medicine }) => ({
    query: { pharmacy: pharmacy.id },
    form: {
      file: new File([`barcode;quantity;price\n${medicine.barcode};7;45,90`], 'stock.csv'),
      encoding: 'utf-8',
      confirm: 'true',
    },
  })),
];

/** Every route of the server. The access, bad input and failure tests all run from this table. */
export const ROUTE_TABLE: RouteCase[] = [
  ...PUBLIC_CASES,
  ...SHOPPER_CASES,
  ...COUNTER_API_CASES,
  ...COUNTER_PAGE_CASES,
];
