import { ProblemError } from '@medunitsa/domain/contract/problem';
import { pino } from 'pino';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrateDatabase';
import { systemClock } from '../dependencies';
import { parseCommandLine, USAGE_TEXT, UsageError } from './parseCommandLine';

const DATABASE_TIMEOUT_MS = 10 * 60 * 1000;

const OPTION_HINTS_BY_CODE: Record<string, string> = {
  'confirmation-required': 'Для подтверждения добавьте --confirm',
  'wrong-encoding': 'Кодировку задаёт --encoding NAME',
  'pharmacy-required': 'Аптеку задаёт --pharmacy ID',
};

function formatError(error: unknown): string {
  if (error instanceof UsageError) return error.message;
  if (error instanceof ProblemError) {
    const { code, detail } = error.problem;
    return [detail, OPTION_HINTS_BY_CODE[code]].filter(Boolean).join('\n');
  }
  const { cause, message, code } = error as NodeJS.ErrnoException;
  // Drizzle's own message is the query with all its parameters; the cause has the diagnosis.
  return cause ? formatError(cause) : `Команда не выполнена: ${message || code}`;
}

async function runCommandLine(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE_TEXT);
  const { command, operands, options } = parseCommandLine(args);
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new UsageError('Задайте адрес базы данных в переменной DATABASE_URL');

  const db = connectDatabase(databaseUrl, pino(process.stderr), {
    lock_timeout: DATABASE_TIMEOUT_MS,
    statement_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });
  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const context = { db, clock: systemClock, workingDirectory, printLine: console.log };
  try {
    await migrateDatabase(db);
    await command.runCommand(context, operands, options);
  } finally {
    await db.$client.end();
  }
}

// A reader such as `head` can close the pipe early; the command still has to finish.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await runCommandLine(process.argv.slice(2));
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
