import {DONE} from '@vms/core/api/fields';
import {listNotices, markNoticesRead} from '@vms/core/api/notifications';
import {newestFirst, toPage} from '../database/paging';
import {catchUpReminders} from '../garage/calendarChecks';
import type {Router} from '../http/router';
import type {Services} from '../services';
import type {Subject} from '../subject';
import {notificationsSchema} from './tables';

function notificationRoutes(router: Router, services: Services): void {
  const {db} = services;

  router.on(listNotices, async ({caller, query}) => {
    if (caller.role === 'driver') await catchUpReminders(services, caller);
    const rows = await newestFirst(
      db.selectFrom('notices').selectAll().where('user_id', '=', caller.id),
      'notices',
      query,
    ).execute();
    const notices = rows.map(
      ({user_id, basis, links, created_at, ...notice}) => ({
        ...notice,
        ...links,
        created_at: created_at.toISOString(),
        sent_at: created_at.toISOString(),
      }),
    );
    return toPage(notices, query);
  });

  router.on(markNoticesRead, async ({caller, body: {ids}}) => {
    const unread = db
      .updateTable('notices')
      .set({read: true})
      .where('user_id', '=', caller.id)
      .where('read', '=', false);
    if (ids?.length !== 0)
      await (ids ? unread.where('id', 'in', ids) : unread).execute();
    return DONE;
  });
}

export const notifications: Subject = {
  migrations: {'0060_notifications': notificationsSchema},
  routes: notificationRoutes,
};
