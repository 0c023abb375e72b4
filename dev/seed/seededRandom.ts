import { hash } from 'node:crypto';

/** A number in [0, 1) that depends only on `keys`, so editing one seed row changes no other. */
export function hashToFraction(...keys: (string | number)[]): number {
  return parseInt(hash('sha1', keys.join('/')).slice(0, 12), 16) / 16 ** 12;
}

/** An integer from `minimum` to `maximum` inclusive. */
export function hashToInteger(
  minimum: number,
  maximum: number,
  ...keys: (string | number)[]
): number {
  return minimum + Math.floor(hashToFraction(...keys) * (maximum - minimum + 1));
}

export function pickByHash<Item>(items: readonly Item[], ...keys: (string | number)[]): Item {
  return items[hashToInteger(0, items.length - 1, ...keys)];
}
