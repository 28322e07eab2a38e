import '@/helpers/crypto/polyfills';
import 'expo-router/entry';
