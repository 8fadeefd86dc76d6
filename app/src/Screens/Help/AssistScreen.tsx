import {skipToken} from '@reduxjs/toolkit/query';
import {isActive} from '@vms/core/roadside/states';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../Components/EmptyState';
import Loaded from '../../Components/Loaded';
import Screen from '../../Components/Screen';
import {useNoticePolling} from '../../hooks/useNoticePolling';
import type {ScreenProps} from '../../Navigations/routes';
import {useAppSelector} from '../../redux/hooks';
import {refusalOf} from '../../service/apiError';
import {useAssist} from '../../service/roadside';
import ActiveAssist from './components/ActiveAssist';
import AssistEnded from './components/AssistEnded';
import RequestStatus from './components/RequestStatus';

/** One request, as its requester or its helper sees it, from start to end. */
export default function AssistScreen({
  route: {
    params: {assistId},
  },
}: ScreenProps<'Assist'>): ReactElement {
  const {t} = useTranslation();
  useNoticePolling();
  // An active one is kept fresh by useAssistWatch; only an ended one is asked for here.
  const live = useAppSelector(({assists}) =>
    [assists.as_requester, assists.as_helper].find(
      each => each?.id === assistId,
    ),
  );
  const query = useAssist(live ? skipToken : {params: {id: assistId}});
  const assist = live ?? (query.error ? undefined : query.currentData);

  if (!assist) {
    return (
      <Screen title={t('help.title')}>
        {refusalOf(query.error)?.code === 'not_found' ? (
          <EmptyState
            page
            icon="help-buoy-outline"
            title={t('help.assist_gone')}
          />
        ) : (
          <Loaded query={{...query, currentData: undefined}}>
            {() => null}
          </Loaded>
        )}
      </Screen>
    );
  }
  if (!isActive(assist.state)) return <AssistEnded assist={assist} />;
  return assist.party === 'helper' ? (
    <ActiveAssist assist={assist} />
  ) : (
    <RequestStatus assist={assist} />
  );
}
