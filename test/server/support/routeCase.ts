import type { RouteRequest } from './routeRequests';
import type { Actor, RouteScenario } from './routeScenario';

interface AccessRule {
  /** The actor that the route is meant for. */
  intendedActor: Actor;
  expectedStatuses: Record<Actor, number>;
}

export interface RouteCase extends AccessRule {
  /** "METHOD /path/:param", as the router lists it. */
  route: string;
  /** A valid request. Wherever the route can name a record, it names one of the scenario's. */
  buildRequest(scenario: RouteScenario): RouteRequest;
}

function defineRule(
  intendedActor: Actor,
  defaultStatus: number,
  statuses: Partial<Record<Actor, number>> = {},
): AccessRule {
  const expectedStatuses = {
    guest: defaultStatus,
    owner: defaultStatus,
    otherShopper: defaultStatus,
    pharmacy: defaultStatus,
    otherPharmacy: defaultStatus,
    ...statuses,
  };
  return { intendedActor, expectedStatuses };
}

export const allowAnyone = (status = 200): AccessRule => defineRule('guest', status);

export const allowAnyShopper = (status = 200): AccessRule =>
  defineRule('owner', 401, { owner: status, otherShopper: status });

export const allowOwner = (otherShopperStatus = 404): AccessRule =>
  defineRule('owner', 401, { owner: 200, otherShopper: otherShopperStatus });

export const allowAnyPharmacy = (guestStatus = 401): AccessRule =>
  defineRule('pharmacy', 401, { guest: guestStatus, pharmacy: 200, otherPharmacy: 200 });

export const allowOwnPharmacy = (status = 200): AccessRule =>
  defineRule('pharmacy', 401, { pharmacy: status, otherPharmacy: 404 });

export function defineCase(
  route: string,
  rule: AccessRule,
  buildRequest: RouteCase['buildRequest'] = () => ({}),
): RouteCase {
  return { route, ...rule, buildRequest };
}
