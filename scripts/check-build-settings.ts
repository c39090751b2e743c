// Gradle and Xcode run this before a release build, with .env in the environment.
import {checkBuildSettings} from './release/buildSettings';

checkBuildSettings(process.env);
