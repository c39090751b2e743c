export {HomeScreen} from './HomeScreen';
