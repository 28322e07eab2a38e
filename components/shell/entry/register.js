import '@/helpers/accounts/traces';
import 'expo-router/entry';
