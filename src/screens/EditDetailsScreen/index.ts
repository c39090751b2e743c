export {EditDetailsScreen} from './EditDetailsScreen';
