import {useNavigation} from '@react-navigation/native';
import type {NearbyAssist} from '@vms/core/api/roadside';
import {MINUTE_MS} from '@vms/core/duration';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import HeroCard from '../../../Components/HeroCard';
import HeroFacts from '../../../Components/HeroFacts';
import Icon from '../../../Components/Icon';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {needsText, PROBLEM_ICONS, problemName, roughDistance} from '../labels';
import {useAssistStep} from '../useAssistStep';

export default function RequestCard({
  request,
}: {
  request: NearbyAssist;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pending, take} = useAssistStep(request.id);
  const problem = problemName(request.problem_type);
  const distance = roughDistance(request.distance_mi);
  const minutes = Math.floor(request.age_ms / MINUTE_MS);

  async function accept(): Promise<void> {
    if (await take('accept'))
      navigation.navigate('Assist', {assistId: request.id});
  }

  return (
    <HeroCard>
      <Row spread align="flex-start">
        <Column fill gap={2}>
          <Text variant="overline" color="onHero">
            {problem}
          </Text>
          <Text variant="figure" color="onHero">
            {distance}
          </Text>
        </Column>
        <Icon
          name={PROBLEM_ICONS[request.problem_type]}
          size={28}
          color="onHero"
        />
      </Row>
      <HeroFacts
        facts={[
          {label: t('help.needs'), value: needsText(request.needs)},
          {
            label: t('help.asked'),
            value:
              minutes < 1
                ? t('help.just_now')
                : t('help.minutes_ago', {count: minutes}),
          },
        ]}
      />
      <Button
        compact
        kind="onHero"
        label={t('help.accept')}
        spokenLabel={t('help.accept_spoken', {problem, distance})}
        busy={!!pending}
        onPress={accept}
      />
    </HeroCard>
  );
}
