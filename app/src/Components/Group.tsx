import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../context/theme';
import Card from './Card';
import Column from './Column';
import Text from './Text';

/** Rows in one card with lines between them, under an optional small heading. */
export default function Group({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={8}>
      {title ? (
        <Text role="heading" variant="overline" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card flush style={styles.card}>
        {Children.map(
          children,
          row => row && <View style={styles.row}>{row}</View>,
        )}
      </Card>
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  title: {marginTop: 12, marginLeft: 4},
  card: {overflow: 'hidden'},
  // Each line overlaps what is above it, so the first, and that of an empty row, never shows.
  row: {marginTop: -1, borderTopWidth: 1, borderTopColor: colors.border},
}));
