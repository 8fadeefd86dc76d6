export {default} from './PinPad';
