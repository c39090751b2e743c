export {ConfirmationScreen} from './ConfirmationScreen';
