import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorState from '../../../Components/ErrorState';
import SkeletonRows from '../../../Components/SkeletonRows';
import {useAppSelector} from '../../../redux/hooks';
import {UNANSWERED} from '../../../service/apiError';
import {syncNow} from '../../../service/garage/sync';

interface Props {
  /** Leaves the explaining of a failure to the Vehicles tab. */
  quiet?: boolean;
  children: ReactNode;
}

/** Holds back "there is nothing here" until the garage has been downloaded. */
export default function GarageState({quiet, children}: Props): ReactNode {
  const {t} = useTranslation();
  const isKnown = useAppSelector(
    ({garage: {replica}}) => replica.cursor !== null && !replica.is_downloading,
  );
  const failure = useAppSelector(({connection, garageActivity}) =>
    connection.offline ? UNANSWERED : garageActivity.syncFailure,
  );
  if (isKnown) return children;
  if (!failure) return <SkeletonRows count={1} />;
  if (quiet) return children;
  return (
    <ErrorState
      error={failure}
      title={t('garage.load_failed')}
      onRetry={() => syncNow().catch(() => {})}
    />
  );
}
