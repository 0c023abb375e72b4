import {
  accountSchema,
  sessionSchema,
  signInChallengeSchema,
} from '@medunitsa/domain/contract/accounts';
import {
  analoguesResponseSchema,
  cheaperEquivalentResponseSchema,
  lowestPricesResponseSchema,
  packsResponseSchema,
} from '@medunitsa/domain/contract/catalogue';
import { decodeListOffers, listSearchResponseSchema } from '@medunitsa/domain/contract/listSearch';
import { packOffersSchema } from '@medunitsa/domain/contract/offers';
import {
  orderRequestSchema,
  orderSchema,
  ordersResponseSchema,
  settlementResponseSchema,
} from '@medunitsa/domain/contract/orders';
import {
  pharmacyDetailsSchema,
  pharmacyDirectorySchema,
} from '@medunitsa/domain/contract/pharmacies';
import { regionsResponseSchema } from '@medunitsa/domain/contract/regions';
import { suggestionsResponseSchema } from '@medunitsa/domain/contract/suggestions';
import { syncDocumentSchema } from '@medunitsa/domain/contract/sync';
import { z } from 'zod';
import type { Backend } from './backend';
import { createHttpClient, type HttpClientOptions } from './httpClient';

const healthResponseSchema = z.object({ status: z.literal('ok') });

function buildCityPath(cityId: string, resource: string): string {
  return `/v1/cities/${encodeURIComponent(cityId)}/${resource}`;
}

function buildMedicinePath(cityId: string, medicineId: string, resource: string): string {
  return buildCityPath(cityId, `medicines/${encodeURIComponent(medicineId)}/${resource}`);
}

export function createHttpBackend(options: HttpClientOptions): Backend {
  const sendRequest = createHttpClient(options);
  return {
    async checkHealth() {
      await sendRequest('GET', '/health', healthResponseSchema);
    },
    async getRegions() {
      return (await sendRequest('GET', '/v1/regions', regionsResponseSchema)).regions;
    },
    getPharmacyDirectory: (cityId) =>
      sendRequest('GET', buildCityPath(cityId, 'pharmacies'), pharmacyDirectorySchema),
    getPharmacy: (pharmacyId) =>
      sendRequest('GET', `/v1/pharmacies/${encodeURIComponent(pharmacyId)}`, pharmacyDetailsSchema),

    async getSuggestions(cityId, query) {
      const path = buildCityPath(cityId, `suggestions?${new URLSearchParams({ q: query })}`);
      return (await sendRequest('GET', path, suggestionsResponseSchema)).suggestions;
    },
    async getPacks(cityId, medicineId) {
      const path = buildMedicinePath(cityId, medicineId, 'packs');
      return (await sendRequest('GET', path, packsResponseSchema)).packs;
    },
    getOffers: (cityId, medicineId) =>
      sendRequest('GET', buildMedicinePath(cityId, medicineId, 'offers'), packOffersSchema),
    async getAnalogues(cityId, medicineId) {
      const path = buildMedicinePath(cityId, medicineId, 'analogues');
      return (await sendRequest('GET', path, analoguesResponseSchema)).analogues;
    },
    async getCheaperEquivalent(cityId, medicineId) {
      const path = buildMedicinePath(cityId, medicineId, 'cheaper-equivalent');
      return (await sendRequest('GET', path, cheaperEquivalentResponseSchema)).pack;
    },
    async getLowestPrices(cityId, medicineIds) {
      const path = buildCityPath(cityId, 'lowest-prices');
      return (await sendRequest('POST', path, lowestPricesResponseSchema, { medicineIds })).packs;
    },
    async searchList(cityId, items) {
      const path = buildCityPath(cityId, 'list-search');
      return decodeListOffers(await sendRequest('POST', path, listSearchResponseSchema, { items }));
    },

    requestSignInCode: (request) =>
      sendRequest('POST', '/v1/auth/codes', signInChallengeSchema, request),
    createSession: (request) => sendRequest('POST', '/v1/auth/tokens', sessionSchema, request),
    deleteSession: () => sendRequest('DELETE', '/v1/auth/tokens/current', z.void()),
    getAccount: () => sendRequest('GET', '/v1/account', accountSchema),
    updateAccount: (update) => sendRequest('PATCH', '/v1/account', accountSchema, update),
    deleteAccount: () => sendRequest('DELETE', '/v1/account', z.void()),
    syncDocument: (document) => sendRequest('PUT', '/v1/sync', syncDocumentSchema, document),

    placeOrder: async (request) =>
      sendRequest('POST', '/v1/orders', orderSchema, orderRequestSchema.encode(request)),
    async getOrders() {
      return (await sendRequest('GET', '/v1/orders', ordersResponseSchema)).orders;
    },
    cancelOrder: (orderId) => sendRequest('POST', `/v1/orders/${orderId}/cancel`, orderSchema),
    async settleOrder(orderId) {
      const path = `/v1/orders/${orderId}/settle`;
      return (await sendRequest('POST', path, settlementResponseSchema)).order;
    },
  };
}
