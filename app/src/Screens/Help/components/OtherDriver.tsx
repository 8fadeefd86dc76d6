import type {Assist} from '@vms/core/api/roadside';
import type {ReactElement} from 'react';
import Avatar from '../../../Components/Avatar';
import Column from '../../../Components/Column';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {distanceApart} from '../labels';

export default function OtherDriver({
  assist,
}: {
  assist: Assist;
}): ReactElement | null {
  const name =
    assist.party === 'helper' ? assist.requester_name : assist.helper_name;
  if (!name) return null;
  return (
    <Row>
      <Avatar name={name} />
      <Column fill gap={0}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta">{distanceApart(assist)}</Text>
      </Column>
    </Row>
  );
}
