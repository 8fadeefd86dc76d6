import type {Command} from 'commander';
import {readSettings} from '../settings';
import {checkInput, type OperatorCommand} from './command';
import {dispatch} from './dispatch';

async function execute(command: OperatorCommand, line: Command): Promise<void> {
  const {json, ...options} = line.opts();
  const args = line.registeredArguments.map((argument, index) => [
    argument.name(),
    line.args[index],
  ]);
  const input = {...Object.fromEntries(args), ...options};
  const checked = checkInput(command, input);

  const answer = await dispatch(readSettings(process.env), command, input);
  const result = command.deliver
    ? await command.deliver(answer, checked)
    : answer;
  console.log(json ? JSON.stringify(result) : command.print(result));
  if (command.isFailure?.(result)) process.exitCode = 1;
}

export function addOperatorCommands(
  program: Command,
  commands: OperatorCommand[],
): void {
  for (const command of commands) {
    const [groupName = '', verb = ''] = command.name.split(' ');
    const group =
      program.commands.find(each => each.name() === groupName) ??
      program.command(groupName);
    const line = group.command(verb).description(command.summary);
    group.description(group.commands.map(each => each.name()).join(', '));

    for (const [syntax, help] of Object.entries(command.usage ?? {})) {
      if (syntax.startsWith('-')) line.option(syntax, help);
      else line.argument(syntax, help);
    }
    line
      .option('--json', 'print the result as JSON')
      .action(() => execute(command, line));
  }
}
