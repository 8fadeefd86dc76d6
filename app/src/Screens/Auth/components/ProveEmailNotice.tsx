import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import {useUser} from '../../../hooks/useUser';
import ProveEmailSheet from './ProveEmailSheet';

/** On live money, a shop cannot be approved until it has proved its address. */
export default function ProveEmailNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {test_money, email_proved} = useUser();
  const [proving, setProving] = useState(false);
  if (test_money || email_proved) return null;
  return (
    <>
      <Notice
        tone="warning"
        text={t('emailCode.shop_must_prove')}
        action={{
          label: t('emailCode.prove_title'),
          onPress: () => setProving(true),
        }}
      />
      {proving && <ProveEmailSheet onClose={() => setProving(false)} />}
    </>
  );
}
