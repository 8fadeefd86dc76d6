export {startOfDay} from '@vms/core/calendar';
