export {SearchResultScreen} from './SearchResultScreen';
