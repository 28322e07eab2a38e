import {useIsFocused} from 'expo-router';
import SignInScreen from '@/components/auth/SignInScreen';

/** Sign-in takes the screen's place, so a link that was followed while signed out opens right after it. */
export const SignInInstead = () => (useIsFocused() ? <SignInScreen /> : null);
