export {DetailsScreen} from './DetailsScreen';
