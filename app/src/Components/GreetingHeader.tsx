import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {space} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Avatar from './Avatar';
import Column from './Column';
import Row from './Row';
import Text from './Text';

interface Props {
  name: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export default function GreetingHeader({name, children}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap={8} style={useStyles().header}>
      <Avatar name={name} size={44} />
      <Column fill gap={0}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
          {t(`common.good_${partOfDay(new Date().getHours())}`)}
        </Text>
        <Text color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  header: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    marginBottom: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
