export {MyAddressesScreen} from './MyAddressesScreen';
