import {useFocusEffect} from '@react-navigation/native';
import type {ServiceRecord} from '@vms/core/garage/records';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import {undoOffered} from '../../../redux/garage';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {errorMessage} from '../../../service/apiError';
import {editGarage} from '../../../service/garage/edit';
import {toast} from '../../../service/toast';

/** Offers to take back the service that was just marked done, until this screen is left. */
export default function UndoNotice({
  services,
}: {
  services: ServiceRecord[];
}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const id = useAppSelector(state => state.garageActivity.justDoneId);
  useFocusEffect(
    useCallback(() => () => void dispatch(undoOffered(null)), [dispatch]),
  );

  const service = id ? services.find(each => each.id === id) : undefined;
  if (!service) return null;
  const undo = (): Promise<unknown> =>
    editGarage(
      {type: 'remove', kind: 'service', id: service.id},
      t('services.undone'),
    ).catch(error => toast.error(errorMessage(error)));
  return (
    <Notice
      tone="success"
      text={t('services.just_done', {name: service.service_type})}
      action={{label: t('services.undo'), onPress: undo}}
    />
  );
}
