import type {ReactElement} from 'react';
import Group from '../../../Components/Group';
import {useUser} from '../../../hooks/useUser';
import {isFor} from '../../../Navigations/routes';
import {accountRows, type AccountRow} from '../../../registry/accountRows';

interface Props {
  group: AccountRow['group'];
  title?: string;
}

export default function RowGroup({group, title}: Props): ReactElement | null {
  const rows = accountRows
    .filter(isFor(useUser().role))
    .filter(row => row.group === group);
  if (rows.length === 0) return null;
  return (
    <Group title={title}>
      {rows.map(({component: Entry}, index) => (
        <Entry key={index} />
      ))}
    </Group>
  );
}
