import { randomUUID } from 'node:crypto';
import type { SyncDocument } from '@medunitsa/domain/contract/sync';
import {
  createOrderScenario,
  createShopper,
  type OrderScenario,
} from '../../support/orderFixtures';
import { createPharmacy } from '../../support/serverFixtures';
import { createChallenge } from '../../support/signInRequests';
import type { TestServer } from '../../support/testServer';

/** Stands for health data: the scenario's medicine, search query and free text all contain it. */
export const MARKER_TEXT = 'Маркерин';

/** `owner` has placed the scenario's order at `pharmacy`. */
export const ACTORS = ['guest', 'owner', 'otherShopper', 'pharmacy', 'otherPharmacy'] as const;
export type Actor = (typeof ACTORS)[number];

export interface RouteScenario extends OrderScenario {
  order: { id: string; number: string };
  /** The body that placed `order`. */
  orderRequest: Record<string, unknown>;
  syncDocument: SyncDocument;
  challenge: { challengeId: string; code: string };
  /** A session token or a pharmacy key. */
  credentials: Record<Actor, string | undefined>;
}

function buildSyncDocument(medicineId: string, listName: string, now: Date): SyncDocument {
  const updatedAt = now.toISOString();
  const items = [{ medicineId, qty: 1 }];
  return {
    favourites: [{ medicineId, addedAt: updatedAt, updatedAt, isDeleted: false }],
    lists: [
      {
        id: randomUUID(),
        name: listName,
        items,
        createdAt: updatedAt,
        updatedAt,
        isDeleted: false,
      },
    ],
  };
}

/** The owner's account, order and list all contain `shopper.phone`, which is unique to the scenario. */
export async function createRouteScenario(server: TestServer): Promise<RouteScenario> {
  const scenario = await createOrderScenario(server, {
    medicineFields: { tradeName: MARKER_TEXT },
  });
  const { shopper, pharmacy, medicine } = scenario;
  const orderRequest = scenario.buildRequest({
    checkoutId: randomUUID(),
    customerName: `Анна ${MARKER_TEXT}`,
    comment: MARKER_TEXT,
  });
  const { body: order } = await scenario.placeOrder(orderRequest);
  await server.sendRequest('PUT', '/v1/sync', {
    token: shopper.token,
    body: buildSyncDocument(medicine.id, `Список ${shopper.phone}`, server.clock.now()),
  });
  return {
    ...scenario,
    order,
    orderRequest,
    syncDocument: buildSyncDocument(medicine.id, MARKER_TEXT, server.clock.now()),
    challenge: await createChallenge(server),
    credentials: {
      guest: undefined,
      owner: shopper.token,
      otherShopper: (await createShopper(server)).token,
      pharmacy: pharmacy.key,
      otherPharmacy: (await createPharmacy(server)).key,
    },
  };
}
