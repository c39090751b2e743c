export {SignUpScreen} from './SignUpScreen';
