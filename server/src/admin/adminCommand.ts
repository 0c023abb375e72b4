import type { ServerDependencies } from '../dependencies';

export interface AdminContext extends Pick<ServerDependencies, 'db' | 'clock'> {
  /** The base of relative file paths. */
  workingDirectory: string;
  printLine(line: string): void;
}

export interface CommandOptions {
  encoding?: string;
  pharmacy?: string;
  confirm?: boolean;
}

export interface AdminCommand {
  name: string;
  /** As the usage text shows it; a trailing "..." allows several values. */
  operand?: 'FILE' | 'ID' | 'ID...';
  optionNames?: (keyof CommandOptions)[];
  description: string;
  /** Throws a `ProblemError` to refuse. */
  runCommand(context: AdminContext, operands: string[], options: CommandOptions): Promise<void>;
}
