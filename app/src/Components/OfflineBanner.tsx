import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {radius} from '../constant/theme';
import {themedStyles} from '../context/theme';
import {useOffline} from '../hooks/useOffline';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** It takes room instead of floating, so it never hides a title or a button. */
export default function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!useOffline()) return null;
  return (
    <Row role="alert" aria-live="polite" gap={8} style={styles.pill}>
      <Icon name="cloud-offline" size={16} color="onAction" />
      <Text variant="label" color="onAction">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pill: {
    alignSelf: 'center',
    marginTop: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.dangerFill,
  },
}));
