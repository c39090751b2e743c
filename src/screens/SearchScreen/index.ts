export {SearchScreen} from './SearchScreen';
