import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import {start} from '@/hooks/useStart';
import {FONTS} from '../fonts';
import {WebApp} from './WebApp';

// Libraries throw and catch as they load. While the script's top level is on the stack, Chromium answers the first
// throw by parsing the whole script again.
queueMicrotask(() => {
    start();
    loadAsync(FONTS).catch(() => {});
    registerRootComponent(WebApp);
});
