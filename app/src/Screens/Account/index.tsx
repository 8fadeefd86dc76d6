import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '../../Components/Avatar';
import Column from '../../Components/Column';
import HeroCard from '../../Components/HeroCard';
import Pill from '../../Components/Pill';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {radius} from '../../constant/theme';
import {themedStyles} from '../../context/theme';
import {useUser} from '../../hooks/useUser';
import {refreshProfile} from '../../service/session';
import RowGroup from './components/RowGroup';

export default function AccountTab(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {display_name, email, vendor} = useUser();
  const name = vendor?.business_name ?? display_name;

  return (
    <Screen tab title={t('account.title')} onRefresh={refreshProfile}>
      <View>
        <HeroCard style={styles.banner}>
          <Pill
            tone="blue"
            icon={vendor ? 'storefront' : 'car-sport'}
            label={t(vendor ? 'account.shop' : 'account.driver')}
          />
        </HeroCard>
        <View style={styles.portrait}>
          <Avatar name={name} size={84} />
        </View>
      </View>
      <Column gap={2}>
        <Text variant="title" center>
          {name}
        </Text>
        <Text color="secondary" center>
          {email}
        </Text>
      </Column>
      <RowGroup group="profile" title={t('account.profile')} />
      <RowGroup group="settings" title={t('account.settings')} />
      <View style={styles.leaving}>
        <RowGroup group="leaving" />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  banner: {height: 104, padding: 12, alignItems: 'flex-end'},
  portrait: {
    alignSelf: 'center',
    marginTop: -48,
    padding: 4,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  leaving: {marginTop: 12},
}));
