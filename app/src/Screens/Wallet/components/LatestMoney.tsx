import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../../Components/Group';
import Loaded from '../../../Components/Loaded';
import SectionTitle from '../../../Components/SectionTitle';
import SkeletonRows from '../../../Components/SkeletonRows';
import {useLatestTxns} from '../../../service/wallet';
import MoneyRow from './MoneyRow';
import NoMoneyYet from './NoMoneyYet';

export default function LatestMoney(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const latest = useLatestTxns({query: {limit: 3}});
  const seeAll = {
    label: t('common.see_all'),
    onPress: () => navigation.navigate('Tabs', {screen: 'Wallet'}),
  };

  return (
    <>
      <SectionTitle
        title={t('wallet.recent')}
        action={latest.data?.items.length ? seeAll : undefined}
      />
      <Loaded query={latest} skeleton={<SkeletonRows count={2} />}>
        {({items}) =>
          items.length === 0 ? (
            <NoMoneyYet />
          ) : (
            <Group>
              {items.map(txn => (
                <MoneyRow key={txn.id} txn={txn} />
              ))}
            </Group>
          )
        }
      </Loaded>
    </>
  );
}
