import '@/helpers/crypto/polyfills';
import '@/helpers/mail/backgroundCheck';
import 'expo-router/entry';
