import {id, shape, text} from '@vms/core/api/fields';
import {operatorCommand} from './command';
import {limit, LIMIT_USAGE} from './fields';
import {textTable} from './table';

export const auditCommand = operatorCommand({
  name: 'audit list',
  summary: 'List what operators have done, newest first',
  usage: {
    '--action <action>': 'only this command, such as "disputes refund"',
    '--subject <id>': 'only this account, payment, dispute, run or payout',
    ...LIMIT_USAGE,
  },
  input: shape<{action?: string; subject?: string; limit: number}>({
    action: text(100).optional(),
    subject: id.optional(),
    limit,
  }),
  async run({db}, input) {
    const rows = await db
      .selectFrom('audit_log')
      .selectAll()
      .where(row => row.and({action: input.action, subject_id: input.subject}))
      .orderBy('created_at', 'desc')
      .orderBy('id', 'desc')
      .limit(input.limit)
      .execute();
    return rows.map(row => ({
      ...row,
      created_at: row.created_at.toISOString(),
    }));
  },
  print: actions =>
    textTable(
      ['TIME', 'ACTION', 'SUBJECT', 'DETAILS'],
      actions.map(({created_at, action, subject_id, details}) => [
        created_at,
        action,
        subject_id,
        Object.entries(details)
          .map(([name, value]) => `${name}=${value}`)
          .join(' '),
      ]),
      'Nothing is recorded.',
    ),
});
