import { createUnauthorizedError } from '@medunitsa/domain/accounts/signInErrors';
import type { Account, AccountUpdate } from '@medunitsa/domain/contract/accounts';
import { eq } from 'drizzle-orm';
import type { QueryRunner, Transaction } from '../db/database';
import { accounts } from '../db/schema/accounts';

const ACCOUNT_COLUMNS = { id: accounts.id, phone: accounts.phone, name: accounts.name };

/** `rows` is empty if another device deleted the account after this request was authenticated. */
function requireAccountRow(rows: Account[]): Account {
  if (rows.length === 0) throw createUnauthorizedError();
  return rows[0];
}

export async function getAccount(db: QueryRunner, accountId: string): Promise<Account> {
  return requireAccountRow(
    await db.select(ACCOUNT_COLUMNS).from(accounts).where(eq(accounts.id, accountId)),
  );
}

/** Take this lock before any pharmacy, order or offer lock. */
export async function lockAccount(tx: Transaction, accountId: string): Promise<Account> {
  return requireAccountRow(
    await tx.select(ACCOUNT_COLUMNS).from(accounts).where(eq(accounts.id, accountId)).for('update'),
  );
}

export async function updateAccount(
  db: QueryRunner,
  accountId: string,
  { name }: AccountUpdate,
): Promise<Account> {
  return requireAccountRow(
    await db
      .update(accounts)
      .set({ name })
      .where(eq(accounts.id, accountId))
      .returning(ACCOUNT_COLUMNS),
  );
}
