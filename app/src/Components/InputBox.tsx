import type {ReactElement, ReactNode} from 'react';
import {radius} from '../constant/theme';
import {themedStyles, useTheme} from '../context/theme';
import Row from './Row';

interface Props {
  focused?: boolean;
  invalid?: boolean;
  underlined?: boolean;
  children: ReactNode;
}

export default function InputBox({
  focused,
  invalid,
  underlined,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const edge = invalid
    ? colors.danger
    : focused
      ? colors.link
      : colors.inputEdge;
  const ring = focused && !underlined && {boxShadow: `inset 0 0 0 1px ${edge}`};
  return (
    <Row
      gap={underlined ? 6 : 10}
      style={[
        underlined ? styles.line : styles.box,
        {borderColor: edge},
        ring,
      ]}>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  box: {
    minHeight: 54,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  line: {borderBottomWidth: 2},
}));
