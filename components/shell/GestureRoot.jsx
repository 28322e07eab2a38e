import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {noteActivity} from '@/helpers/keys/activity';

export default function GestureRoot({children}) {
    return <GestureHandlerRootView onTouchStart={noteActivity}>{children}</GestureHandlerRootView>;
}
