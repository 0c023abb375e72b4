import { ConnectionError, type Backend } from '@medunitsa/app/services/backend';
import type { TokenStore } from '@medunitsa/app/services/tokenStore';
import {
  accountUpdateSchema,
  codeRequestSchema,
  tokenRequestSchema,
} from '@medunitsa/domain/contract/accounts';
import { lowestPricesRequestSchema } from '@medunitsa/domain/contract/catalogue';
import { listSearchRequestSchema } from '@medunitsa/domain/contract/listSearch';
import { orderRequestSchema } from '@medunitsa/domain/contract/orders';
import { ProblemError } from '@medunitsa/domain/contract/problem';
import { suggestionsQuerySchema } from '@medunitsa/domain/contract/suggestions';
import { syncDocumentSchema } from '@medunitsa/domain/contract/sync';
import { mergeSyncDocuments } from '@medunitsa/domain/sync/mergeSyncDocuments';
import type { z } from 'zod';
import { authenticateToken, createChallenge, deleteAccount, verifyCode } from './memoryAccounts';
import { readCityCatalogue } from './memoryCatalogue';
import {
  cancelOrder,
  expireOrders,
  listAccountOrders,
  placeOrder,
  settleOrder,
} from './memoryOrders';
import { getPharmacyDetails, getPharmacyDirectory } from './memoryPharmacies';
import { MEMORY_REGIONS } from './memoryRegions';
import type { AccountRecord, MemoryState } from './memoryState';

function parseRequest<Request>(schema: z.ZodType<Request>, request: unknown): Request {
  const result = schema.safeParse(request);
  if (result.success) return result.data;
  const detail = result.error.issues[0].message;
  throw new ProblemError({ status: 400, code: 'invalid-request', detail });
}

/** As over HTTP, the caller gets a copy that shares no object with the store. */
function copyReply<Reply>(reply: Reply): Reply {
  return reply === undefined ? reply : JSON.parse(JSON.stringify(reply));
}

export function createMemoryBackend(state: MemoryState, tokenStore: TokenStore): Backend {
  async function answerRequest<Reply>(handleRequest: () => Reply): Promise<Reply> {
    if (!state.isReachable) throw new ConnectionError('unreachable');
    expireOrders(state);
    return copyReply(handleRequest());
  }

  async function respondToAccount<Reply>(
    handleRequest: (owner: AccountRecord, token: string) => Reply,
  ): Promise<Reply> {
    const token = (await tokenStore.getToken()) ?? '';
    return answerRequest(() => handleRequest(authenticateToken(state, token), token));
  }

  return {
    checkHealth: () => answerRequest(() => undefined),
    getRegions: () => answerRequest(() => MEMORY_REGIONS),
    getPharmacyDirectory: (cityId) => answerRequest(() => getPharmacyDirectory(state, cityId)),
    getPharmacy: (pharmacyId) => answerRequest(() => getPharmacyDetails(state, pharmacyId)),

    getSuggestions: (cityId, query) =>
      answerRequest(() => {
        const request = parseRequest(suggestionsQuerySchema, { q: query });
        return readCityCatalogue(state, cityId).getSuggestions(request.q);
      }),
    getPacks: (cityId, medicineId) =>
      answerRequest(() => readCityCatalogue(state, cityId).getPacks(medicineId)),
    getOffers: (cityId, medicineId) =>
      answerRequest(() => readCityCatalogue(state, cityId).getOffers(medicineId)),
    getAnalogues: (cityId, medicineId) =>
      answerRequest(() => readCityCatalogue(state, cityId).getAnalogues(medicineId)),
    getCheaperEquivalent: (cityId, medicineId) =>
      answerRequest(() => readCityCatalogue(state, cityId).getCheaperEquivalent(medicineId)),
    getLowestPrices: (cityId, medicineIds) =>
      answerRequest(() => {
        const request = parseRequest(lowestPricesRequestSchema, { medicineIds });
        return readCityCatalogue(state, cityId).getLowestPrices(request.medicineIds);
      }),
    searchList: (cityId, items) =>
      answerRequest(() => {
        const request = parseRequest(listSearchRequestSchema, { items });
        return readCityCatalogue(state, cityId).searchList(request.items);
      }),

    requestSignInCode: (request) =>
      answerRequest(() => createChallenge(state, parseRequest(codeRequestSchema, request).phone)),
    createSession: (request) =>
      answerRequest(() => verifyCode(state, parseRequest(tokenRequestSchema, request))),
    deleteSession: () =>
      respondToAccount((owner, token) => {
        owner.tokens.delete(token);
      }),
    getAccount: () => respondToAccount((owner) => owner.account),
    updateAccount: (update) =>
      respondToAccount((owner) =>
        Object.assign(owner.account, parseRequest(accountUpdateSchema, update)),
      ),
    deleteAccount: () => respondToAccount((owner) => deleteAccount(state, owner)),
    syncDocument: (document) =>
      respondToAccount((owner) => {
        const incoming = parseRequest(syncDocumentSchema, document);
        owner.syncDocument = mergeSyncDocuments(owner.syncDocument, incoming, state.now());
        return owner.syncDocument;
      }),

    placeOrder: (request) =>
      respondToAccount((owner) => {
        const body = orderRequestSchema.encode(request);
        return placeOrder(state, owner, parseRequest(orderRequestSchema, body));
      }),
    getOrders: () => respondToAccount((owner) => listAccountOrders(state, owner)),
    cancelOrder: (orderId) => respondToAccount((owner) => cancelOrder(state, owner, orderId)),
    settleOrder: (orderId) => respondToAccount((owner) => settleOrder(state, owner, orderId)),
  };
}
