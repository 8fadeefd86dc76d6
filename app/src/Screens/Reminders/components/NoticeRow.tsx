import type {Notice} from '@vms/core/api/notifications';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../Components/Card';
import ListRow from '../../../Components/ListRow';
import {themedStyles} from '../../../context/theme';
import {formatWhen} from '../../../lib/dates';
import {isUnread} from '../../../redux/alerts';
import {useAppSelector} from '../../../redux/hooks';
import {noticeKinds} from '../../../registry/noticeKinds';
import {topicOf} from '../../../service/notices';
import {openAlert} from '../useAlertWatch';

export default function NoticeRow({notice}: {notice: Notice}): ReactElement {
  const {t} = useTranslation();
  const unread = useAppSelector(({alerts}) => isUnread(notice, alerts));
  const styles = useStyles();
  const look = noticeKinds[notice.kind];
  return (
    <Card flush>
      <ListRow
        icon={look?.icon ?? 'notifications-outline'}
        tone={unread ? look?.tone : 'neutral'}
        title={notice.title}
        subtitle={`${notice.body}\n${formatWhen(notice.created_at)}`}
        trailing={
          unread && (
            <View
              role="img"
              aria-label={t('alerts.unread')}
              style={styles.dot}
            />
          )
        }
        onPress={() => openAlert(topicOf(notice), notice.id)}
      />
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  dot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.link},
}));
