import {Redirect} from 'expo-router';

export default function Entrance() {
    return <Redirect href="/mail" />;
}
