export {AddressDetailScreen} from './AddressDetailScreen';
