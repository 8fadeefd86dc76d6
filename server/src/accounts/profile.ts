import type {HomeArea, ProfileChange, User} from '@vms/core/api/accounts';
import type {Services} from '../services';

export async function readUser(
  {db, isTestMoney}: Services,
  userId: string,
): Promise<User> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const vendor =
    user.role === 'vendor'
      ? await db
          .selectFrom('vendors')
          .select(['id', 'business_name', 'lat', 'lon', 'status'])
          .where('id', '=', userId)
          .executeTakeFirstOrThrow()
      : null;
  return {
    id: user.id,
    role: user.role,
    email: user.email ?? '',
    email_proved: user.email_proved_at !== null,
    display_name: user.display_name,
    time_zone: user.time_zone,
    home_area: user.home_area,
    vendor,
    test_money: isTestMoney,
    created_at: user.created_at.toISOString(),
  };
}

/** A tenth of a degree is enough for weather and too little to find a house. */
function coarsened({label, lat, lon}: HomeArea): HomeArea {
  return {
    label,
    lat: Math.round(lat * 10) / 10,
    lon: Math.round(lon * 10) / 10,
  };
}

export async function changeUser(
  services: Services,
  userId: string,
  change: ProfileChange,
): Promise<User> {
  if (Object.keys(change).length > 0) {
    await services.db
      .updateTable('users')
      .set({
        ...change,
        home_area: change.home_area && coarsened(change.home_area),
      })
      .where('id', '=', userId)
      .execute();
  }
  return readUser(services, userId);
}
