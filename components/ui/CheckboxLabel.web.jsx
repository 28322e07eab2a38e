import {unstable_createElement as createElement} from 'react-native-web';

/** A real label, since expo-checkbox gives its input no name of its own. */
export function CheckboxLabel({style, children}) {
    return createElement('label', {style, children});
}
