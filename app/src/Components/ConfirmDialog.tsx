import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {radius} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Button from './Button';
import Column from './Column';
import type {IconName} from './Icon';
import IconDisc from './IconDisc';
import Overlay from './Overlay';
import Text from './Text';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  icon?: IconName;
  destructive?: boolean;
  busy?: boolean;
  /** Shown under the text, such as a `Notice`. */
  children?: ReactNode;
}

/** To show it over a sheet, render it inside that sheet. */
export default function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  icon,
  destructive,
  busy,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={() => busy || onCancel()}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column align="center" gap={8}>
            <IconDisc
              icon={icon ?? (destructive ? 'warning-outline' : 'help-outline')}
              tone={destructive ? 'danger' : 'blue'}
              size={52}
            />
            <Text role="heading" variant="heading" center style={styles.words}>
              {title}
            </Text>
            <Text center style={styles.words}>
              {text}
            </Text>
          </Column>
          {children}
          <Column gap={8}>
            <Button
              compact
              kind={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
            />
            <Button
              compact
              kind="secondary"
              label={cancelLabel ?? t('common.cancel')}
              disabled={busy}
              onPress={onCancel}
            />
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({colors}) => ({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  content: {padding: 20, gap: 16},
  words: {alignSelf: 'stretch'},
}));
