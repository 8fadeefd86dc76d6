import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space, type Tone} from '../constant/theme';
import Button, {type ButtonProps} from './Button';
import Column from './Column';
import type {IconName} from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  action?: ButtonProps;
  /** Centred in the whole screen, with a larger picture. */
  page?: boolean;
}

export default function EmptyState({
  icon,
  tone,
  title,
  text,
  action,
  page,
}: Props): ReactElement {
  return (
    <Column align="center" gap={16} style={[styles.state, page && styles.page]}>
      <IconDisc
        icon={icon}
        tone={tone ?? (page ? 'blue' : 'neutral')}
        size={page ? 104 : 64}
      />
      <Column gap={4} style={styles.words}>
        <Text variant={page ? 'title' : 'strong'} center>
          {title}
        </Text>
        {text ? (
          <Text color="secondary" center>
            {text}
          </Text>
        ) : null}
      </Column>
      {action && <Button compact={!page} {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {paddingVertical: space.section, paddingHorizontal: space.gutter},
  page: {flexGrow: 1, justifyContent: 'center'},
  words: {alignSelf: 'stretch'},
  action: {paddingHorizontal: 24},
});
