import {Redirect} from 'expo-router';
import {useRoute} from 'expo-router/react-navigation';

/** A route of its own, so that a link opens a new message even while another is being written. */
export default function MailtoRoute() {
    return <Redirect href={{pathname: '/compose', params: {mailto: useRoute().params?.link}}} />;
}
