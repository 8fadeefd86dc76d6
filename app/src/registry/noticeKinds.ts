import type {NoticeKind, NoticeLinks} from '@vms/core/api/notifications';
import type {IconName} from '../Components/Icon';
import type {Tone} from '../constant/theme';
import {navigationRef} from '../Navigations/navigationRef';
import type {TabName} from '../Navigations/routes';

interface NoticeLook {
  icon: IconName;
  tone: Tone;
  /** Opens what the notice is about, from its row or its notification. */
  open(links: NoticeLinks): void;
}

const openTab = (screen: TabName) => (): void =>
  navigationRef.navigate('Tabs', {screen}, {pop: true});

function openReceipt({payment_id}: NoticeLinks): void {
  if (payment_id) navigationRef.navigate('Receipt', {paymentId: payment_id});
}

function openAssist({assist_id}: NoticeLinks): void {
  if (assist_id) navigationRef.navigate('Assist', {assistId: assist_id});
  else navigationRef.navigate('NearbyRequests');
}

function openPayout({payout_id}: NoticeLinks): void {
  if (payout_id) navigationRef.navigate('Payout', {payoutId: payout_id});
}

function openInterval({vehicle_id, interval_id}: NoticeLinks): void {
  if (vehicle_id && interval_id)
    navigationRef.navigate('Interval', {
      vehicleId: vehicle_id,
      intervalId: interval_id,
    });
}

function openLogMileage({vehicle_id}: NoticeLinks): void {
  if (vehicle_id)
    navigationRef.navigate('Vehicle', {
      vehicleId: vehicle_id,
      logMileage: true,
    });
}

const openPlan = (): void => navigationRef.navigate('Plan');

export const noticeKinds: Record<NoticeKind, NoticeLook> = {
  service_due: {icon: 'construct-outline', tone: 'warning', open: openInterval},
  log_mileage: {
    icon: 'speedometer-outline',
    tone: 'blue',
    open: openLogMileage,
  },
  contribution_failed: {icon: 'card-outline', tone: 'danger', open: openPlan},
  plan_rise: {icon: 'trending-up-outline', tone: 'violet', open: openPlan},
  topup_settled: {
    icon: 'wallet-outline',
    tone: 'blue',
    open: openTab('Wallet'),
  },
  refund_received: {
    icon: 'arrow-undo-outline',
    tone: 'success',
    open: openReceipt,
  },
  dispute_opened: {icon: 'flag-outline', tone: 'warning', open: openReceipt},
  dispute_decided: {icon: 'flag-outline', tone: 'blue', open: openReceipt},
  payout_returned: {icon: 'business-outline', tone: 'danger', open: openPayout},
  assist_accepted: {icon: 'people-outline', tone: 'success', open: openAssist},
  assist_expired: {icon: 'time-outline', tone: 'warning', open: openAssist},
  assist_changed: {icon: 'people-outline', tone: 'blue', open: openAssist},
};
