import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Skeleton from './Skeleton';

export default function SkeletonRows({
  count = 3,
}: {
  count?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={40} height={40} corner={20} />
            <Column fill gap={8}>
              <Skeleton width="60%" height={14} />
              <Skeleton width="35%" height={11} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
