import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import PromptCard from '../../../Components/PromptCard';
import {useAppSelector} from '../../../redux/hooks';

/** The way in to asking for help. A driver has one request at a time. */
export default function GetHelpCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mine = useAppSelector(state => state.assists.as_requester);
  if (mine) return null;
  return (
    <PromptCard
      icon="help-buoy-outline"
      title={t('help.prompt_title')}
      text={t('help.prompt_text')}
      action={{
        label: t('help.get_help'),
        onPress: () => navigation.navigate('GetHelp'),
      }}
    />
  );
}
