import {ACTIVE_STATES, type AssistState} from '@vms/core/roadside/states';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Column from '../../../Components/Column';
import IconDisc from '../../../Components/IconDisc';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {themedStyles} from '../../../context/theme';

const STAGES = [...ACTIVE_STATES, 'resolved'] as const;
const ICONS = {
  open: 'megaphone-outline',
  accepted: 'car-outline',
  arrived: 'location-outline',
  resolved: 'flag-outline',
} as const;
const DISC = 36;

export default function Stages({state}: {state: AssistState}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const reached = STAGES.findIndex(stage => stage === state);
  const spoken = t('help.stage_of', {
    number: reached + 1,
    count: STAGES.length,
    name: t(`help.state_${state}`),
  });
  return (
    <Row accessible role="img" aria-label={spoken} gap={0} align="flex-start">
      <View style={styles.line} />
      {STAGES.map((stage, index) => (
        <Column key={stage} fill gap={4} align="center">
          <IconDisc
            size={DISC}
            icon={index <= reached ? 'checkmark' : ICONS[stage]}
            tone={index <= reached ? 'success' : 'neutral'}
          />
          <Text
            variant="caption"
            center
            maxFontSizeMultiplier={1.1}
            color={index === reached ? 'heading' : 'secondary'}>
            {t(`help.stage_${stage}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  line: {
    position: 'absolute',
    top: DISC / 2 - 1,
    left: '12.5%',
    right: '12.5%',
    height: 2,
    backgroundColor: colors.border,
  },
}));
