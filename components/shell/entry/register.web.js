import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import WebApp from './WebApp';

registerRootComponent(WebApp);
