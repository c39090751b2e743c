export {PickLocationScreen} from './PickLocationScreen';
