import { parseArgs } from 'node:util';
import type { AdminCommand, CommandOptions } from './adminCommand';
import {
  importCatalogueCommand,
  importPharmaciesCommand,
  importStockCommand,
} from './importCommands';
import {
  closePharmacyCommand,
  issueKeyCommand,
  reopenPharmacyCommand,
  revokeKeysCommand,
} from './pharmacyCommands';
import { unmatchedBarcodesCommand } from './unmatchedBarcodesCommand';

/** Its `message` is Russian text for the terminal. */
export class UsageError extends Error {}

interface CommandLine {
  command: AdminCommand;
  operands: string[];
  options: CommandOptions;
}

const COMMANDS = [
  importCatalogueCommand,
  importPharmaciesCommand,
  importStockCommand,
  issueKeyCommand,
  revokeKeysCommand,
  closePharmacyCommand,
  reopenPharmacyCommand,
  unmatchedBarcodesCommand,
];

const OPTIONS = {
  encoding: { type: 'string', usage: '[--encoding NAME]' },
  pharmacy: { type: 'string', usage: '[--pharmacy ID]' },
  confirm: { type: 'boolean', usage: '[--confirm]' },
} as const;

function formatSyntax({ name, operand, optionNames = [] }: AdminCommand): string {
  return [name, operand, ...optionNames.map((option) => OPTIONS[option].usage)]
    .filter(Boolean)
    .join(' ');
}

export const USAGE_TEXT = [
  'Запуск: npm run admin -- КОМАНДА',
  ...COMMANDS.map((command) => `  ${formatSyntax(command)}\n      ${command.description}`),
].join('\n');

function createArgumentError(command: AdminCommand, cause: string): UsageError {
  return new UsageError(`${cause}. Запуск: npm run admin -- ${formatSyntax(command)}`);
}

function parseArguments(command: AdminCommand, args: string[]): CommandLine {
  const options = Object.fromEntries(
    (command.optionNames ?? []).map((name) => [name, OPTIONS[name]]),
  );
  try {
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    return { command, operands: positionals, options: values };
  } catch {
    throw createArgumentError(command, 'Неизвестный параметр или параметр без значения');
  }
}

export function parseCommandLine([name, ...args]: string[]): CommandLine {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) {
    throw new UsageError(name ? `Неизвестная команда «${name}»\n${USAGE_TEXT}` : USAGE_TEXT);
  }
  const commandLine = parseArguments(command, args);
  const requiredCount = command.operand ? 1 : 0;
  const { operands } = commandLine;
  if (operands.length < requiredCount) throw createArgumentError(command, 'Не хватает аргумента');
  if (operands.length > requiredCount && command.operand !== 'ID...') {
    throw createArgumentError(command, `Лишний аргумент «${operands[requiredCount]}»`);
  }
  return commandLine;
}
