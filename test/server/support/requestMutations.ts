import fc from 'fast-check';
import type { RouteRequest } from './routeRequests';

/** The keys that lead from a `RouteRequest` to one of its values, such as ['body', 'items', '0']. */
type FieldPath = string[];

interface Mutation {
  path: FieldPath;
  value: unknown;
}

const SEED = 4271;
const SAMPLE_COUNT_PER_FIELD = 20;

export const BOUNDARY_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '%',
  '%00',
  '%E0%A4%A',
  '\r\nX-Injected: 1',
  "'; select 1 --",
  '<script>',
  '__proto__',
  'constructor',
  '-1',
  '0',
  '01',
  '1e3',
  '2147483648',
  '9'.repeat(30),
  'NaN',
  '😀',
  '\u202e',
  'я'.repeat(5000),
  '0000-00-00T00:00:00Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
];
const BOUNDARY_JSON_VALUES = [
  ...BOUNDARY_STRINGS,
  '\ud800',
  null,
  undefined,
  true,
  -1,
  0,
  0.001,
  1.5,
  2 ** 31,
  2 ** 53,
  1e21,
  1e308,
  -1e308,
  [],
  [[]],
  [null],
  {},
];

const MALFORMED_HEADERS: Record<string, string>[] = [
  { Authorization: 'Bearer' },
  { Authorization: 'Basic ÿÿ' },
  { Authorization: `Bearer ${'a'.repeat(10_000)}` },
  { Cookie: 'counter_key=%00; counter_encoding=%E0%A4%A' },
  { Cookie: ';;=; counter_key="' },
  { 'Content-Type': '' },
  { 'Content-Type': ';' },
  { 'Content-Type': 'text/csv; charset=unknown' },
  { 'Content-Type': 'text/csv; charset=replacement' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=missing' },
  { 'Content-Length': 'abc' },
  { 'Content-Length': '9'.repeat(30) },
  { 'Content-Encoding': 'gzip' },
  { 'Accept-Encoding': ';q=,,br;q=abc' },
  { 'X-Forwarded-For': ',,' },
  { 'X-Forwarded-For': 'fe80::1%eth0' },
  { 'X-Forwarded-For': '999.1.1.1' },
  { Origin: 'null' },
];

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !(value instanceof File);
}

function listNestedFields(container: unknown, parentPath: FieldPath): Mutation[] {
  if (!isContainer(container)) return [];
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNestedFields(value, path)];
  });
}

/** Every path parameter, query parameter and form field, the body, and every value inside it. */
export function listFields(request: RouteRequest): Mutation[] {
  return listNestedFields(request, []).filter(({ path }) => path.length > 1 || path[0] === 'body');
}

export function applyMutation<T>(target: T, { path, value }: Mutation): T {
  const [key, ...remainingPath] = path;
  if (key === undefined || !isContainer(target)) return value as T;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  const child = applyMutation(target[key], { path: remainingPath, value });
  return Object.assign(copy, { [key]: child }) as T;
}

export function listBoundaryMutations(request: RouteRequest): Mutation[] {
  return listFields(request).flatMap(({ path }) =>
    (path[0] === 'body' ? BOUNDARY_JSON_VALUES : BOUNDARY_STRINGS).map((value) => ({
      path,
      value,
    })),
  );
}

export function listHeaderMutations(): Mutation[] {
  return MALFORMED_HEADERS.map((value) => ({ path: ['headers'], value }));
}

/** A random value in one field, or random bytes as the body. */
export function listRandomMutations(request: RouteRequest): Mutation[] {
  const text = fc.string({ unit: 'binary' });
  const json = fc.jsonValue({ stringUnit: 'binary' });
  const fields: { path: FieldPath; arbitrary: fc.Arbitrary<unknown> }[] = listFields(request).map(
    ({ path }) => ({ path, arbitrary: path[0] === 'body' ? json : text }),
  );
  if (request.body || request.form) fields.push({ path: ['rawBody'], arbitrary: fc.uint8Array() });
  return fields.flatMap(({ path, arbitrary }, index) =>
    fc
      .sample(arbitrary, { seed: SEED + index, numRuns: SAMPLE_COUNT_PER_FIELD })
      .map((value) => ({ path, value })),
  );
}
