import type {ReactElement} from 'react';
import type {Tone} from '../constant/theme';
import Button, {type ButtonProps} from './Button';
import Card from './Card';
import Column from './Column';
import type {IconName} from './Icon';
import IconDisc from './IconDisc';
import Row from './Row';
import Text from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action: ButtonProps;
}

export default function PromptCard({
  icon,
  tone,
  title,
  text,
  action,
}: Props): ReactElement {
  return (
    <Card>
      <Row>
        <IconDisc icon={icon} tone={tone} />
        <Column fill gap={1}>
          <Text variant="strong">{title}</Text>
          <Text variant="meta">{text}</Text>
        </Column>
      </Row>
      <Button compact {...action} />
    </Card>
  );
}
