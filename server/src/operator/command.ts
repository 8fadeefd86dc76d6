import type Joi from 'joi';
import {Refusal} from '../http/refusal';
import {PlainError} from '../lib/plainError';
import type {Services} from '../services';

/** A back-office command. `run` happens where the database is, and `print` in the terminal. */
export interface OperatorCommand<Input = unknown, Result = unknown> {
  /** A group and a verb: "vendors approve". */
  name: string;
  summary: string;
  /** Help by commander's syntax. `<email>` and `--bank-name <name>` give `email` and `bankName`. */
  usage?: Record<string, string>;
  input: Joi.ObjectSchema<Input>;
  /** The result travels as JSON, and `--json` prints it. */
  run(services: Services, input: Input): Promise<Result>;
  print(result: Result): string;
  /** Work in the terminal's own process, such as saving a file. It may trim the result. */
  deliver?(result: Result, input: Input): Promise<Result>;
  /** Makes the exit code 1. */
  isFailure?(result: Result): boolean;
}

export function operatorCommand<Input, Result>(
  command: OperatorCommand<Input, Result>,
): OperatorCommand {
  return command;
}

export function checkInput(command: OperatorCommand, input: unknown): unknown {
  const {value, error} = command.input.validate(input, {
    errors: {wrap: {label: false}},
  });
  if (error) throw new PlainError(`${error.message}.`);
  return value;
}

export async function runCommand(
  services: Services,
  command: OperatorCommand,
  input: unknown,
): Promise<unknown> {
  try {
    return await command.run(services, checkInput(command, input));
  } catch (error) {
    throw error instanceof Refusal ? new PlainError(error.message) : error;
  }
}
