import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TARGET} from '../constant/theme';
import Button, {type ButtonProps} from './Button';
import Row from './Row';
import Text from './Text';

interface Props {
  title: string;
  action?: ButtonProps;
}

export default function SectionTitle({title, action}: Props): ReactElement {
  return (
    <Row spread style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TARGET, marginTop: 4, marginBottom: -8},
  title: {flexShrink: 1},
});
