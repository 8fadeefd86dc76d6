import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import PromptCard from '../../../Components/PromptCard';
import {useAppSelector} from '../../../redux/hooks';
import {PROBLEM_ICONS, problemName} from '../labels';

/** The way back to an assist under way. */
export default function AssistsUnderWay(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {as_requester: mine, as_helper: theirs} = useAppSelector(
    state => state.assists,
  );
  const open = (assistId: string) => () =>
    navigation.navigate('Assist', {assistId});
  return (
    <>
      {mine && (
        <PromptCard
          icon={PROBLEM_ICONS[mine.problem_type]}
          tone="warning"
          title={t(`help.state_${mine.state}`)}
          text={problemName(mine.problem_type)}
          action={{label: t('help.view_request'), onPress: open(mine.id)}}
        />
      )}
      {theirs && (
        <PromptCard
          icon="people-outline"
          tone="success"
          title={t('help.you_are_helping', {name: theirs.requester_name})}
          text={problemName(theirs.problem_type)}
          action={{label: t('help.view_assist'), onPress: open(theirs.id)}}
        />
      )}
    </>
  );
}
