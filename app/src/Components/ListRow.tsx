import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {space, type ColorRole, type Tone} from '../constant/theme';
import Column from './Column';
import Icon, {type IconName} from './Icon';
import IconDisc from './IconDisc';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Cuts a long title short, where a tap shows it in full. */
  titleLines?: number;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** An amount or a setting's value, at the right. */
  value?: string;
  valueColor?: ColorRole;
  /** At the right, under any value: a pill, a switch or a button. */
  trailing?: ReactNode;
  /** A small square icon, as in settings. */
  compact?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** Put one in a flush `Card`, or several in a `Group`. */
export default function ListRow({
  title,
  titleLines,
  subtitle,
  icon,
  tone,
  value,
  valueColor,
  trailing,
  compact,
  destructive,
  disabled,
  onPress,
  ...access
}: ListRowProps): ReactElement {
  const style = [styles.row, disabled && styles.disabled];
  const content = (
    <>
      {icon && (
        <IconDisc
          icon={icon}
          tone={
            destructive ? 'danger' : (tone ?? (compact ? 'neutral' : 'blue'))
          }
          size={compact ? 32 : 44}
          square={compact}
        />
      )}
      <Row wrap gap={8} style={styles.middle}>
        <Column gap={1} style={styles.words}>
          <Text
            numberOfLines={titleLines}
            variant="rowTitle"
            color={destructive ? 'danger' : 'heading'}>
            {title}
          </Text>
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        </Column>
        {value || trailing ? (
          <Column gap={2} align="flex-end" style={styles.end}>
            {value ? (
              <Text
                variant={compact ? 'meta' : 'strong'}
                color={valueColor}
                style={styles.value}>
                {value}
              </Text>
            ) : null}
            {trailing}
          </Column>
        ) : null}
      </Row>
      {onPress && !destructive && !trailing && (compact || !value) && (
        <Icon name="chevron-forward" size={16} color="secondary" />
      )}
    </>
  );

  return onPress ? (
    <Touchable {...access} disabled={disabled} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View {...access} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: 14,
    paddingVertical: space.gap,
  },
  middle: {flex: 1},
  // Left with less than this, the words take the whole line and the value moves below them.
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 100},
  end: {maxWidth: '100%'},
  value: {maxWidth: '100%'},
  disabled: {opacity: 0.5},
});
