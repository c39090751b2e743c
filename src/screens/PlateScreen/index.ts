export {PlateScreen} from './PlateScreen';
