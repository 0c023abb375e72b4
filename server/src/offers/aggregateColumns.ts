import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** One array for each column, which costs PostgreSQL and the driver several times less than rows. */
export function aggregateColumns<Arrays extends unknown[][]>(
  ...columns: SQLWrapper[]
): SQL<Arrays> {
  const arrays = columns.map((column) => sql`coalesce(array_agg(${column}), '{}')`);
  return sql`json_build_array(${sql.join(arrays, sql`, `)})`;
}
