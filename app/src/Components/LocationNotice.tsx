import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PhoneLocation} from '../hooks/useLocation';
import Notice from './Notice';

interface Props {
  location: PhoneLocation;
  /** What follows from having no location, on this screen. */
  text: string;
}

export default function LocationNotice({
  location: {problem, retry},
  text,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (!problem) return null;
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title={t(`place.${problem}`)}
      text={text}
      action={{label: t('place.retry'), onPress: retry}}
    />
  );
}
