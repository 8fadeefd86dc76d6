import type {ReactElement} from 'react';
import GreetingHeader from '../../Components/GreetingHeader';
import Screen from '../../Components/Screen';
import {useUser} from '../../hooks/useUser';
import {useAppDispatch} from '../../redux/hooks';
import {homeButtons, homeSections} from '../../registry/home';
import {api} from '../../service/api';
import {useWalletRefreshOnFocus} from '../Wallet/useWalletWatch';

export default function DriverHome(): ReactElement {
  const dispatch = useAppDispatch();
  const {display_name} = useUser();
  useWalletRefreshOnFocus();

  function refreshEverything(): Promise<unknown> {
    dispatch(api.internalActions.onFocus());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  const header = (
    <GreetingHeader name={display_name}>
      {homeButtons.map((HomeButton, index) => (
        <HomeButton key={index} />
      ))}
    </GreetingHeader>
  );

  return (
    <Screen tab header={header} onRefresh={refreshEverything}>
      {homeSections.map((HomeSection, index) => (
        <HomeSection key={index} />
      ))}
    </Screen>
  );
}
