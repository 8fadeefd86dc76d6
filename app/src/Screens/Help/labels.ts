import type {Assist} from '@vms/core/api/roadside';
import type {Equipment, ProblemType} from '@vms/core/roadside/matching';
import type {IconName} from '../../Components/Icon';
import {t} from '../../i18n';

export const PROBLEM_ICONS: Record<ProblemType, IconName> = {
  flat_tyre: 'disc-outline',
  dead_battery: 'battery-dead-outline',
  out_of_fuel: 'water-outline',
  lockout: 'key-outline',
  other: 'construct-outline',
};

export const problemName = (problem: ProblemType): string =>
  t(`help.problem_${problem}`);

export const needsText = (needs: Equipment[]): string =>
  needs.map(need => t(`help.kit_${need}`)).join(', ') || t('help.kit_none');

export const roughDistance = (miles: number): string =>
  miles < 1 ? t('help.under_a_mile') : t('help.miles', {miles});

export const distanceApart = ({distance_mi: miles}: Assist): string =>
  miles === undefined
    ? t('help.distance_unknown')
    : t('help.miles_away', {miles});
