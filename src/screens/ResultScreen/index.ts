export {ResultScreen} from './ResultScreen';
