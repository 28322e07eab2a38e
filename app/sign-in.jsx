import SignInScreen from '@/components/auth/SignInScreen';
import {goToInbox} from '@/components/shell/navigation';

export default function SignIn() {
    return <SignInScreen onSignedIn={goToInbox} />;
}
