export {PaymentScreen} from './PaymentScreen';
