import type {ReactElement} from 'react';
import {radius, space} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Column from './Column';
import Row from './Row';
import Text from './Text';

interface Props {
  facts: {label: string; value: string}[];
}

/** A strip of small figures on a `HeroCard`. One that does not fit moves down whole. */
export default function HeroFacts({facts}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap align="flex-start" style={styles.strip}>
      {facts.map(({label, value}) => (
        <Column accessible key={label} gap={0} style={styles.fact}>
          <Text variant="caption" color="onHero">
            {label}
          </Text>
          <Text variant="rowTitle" color="onHero">
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  strip: {
    padding: space.gap,
    borderRadius: radius.input,
    backgroundColor: colors.heroPanel,
  },
  fact: {flexGrow: 1, maxWidth: '100%'},
}));
