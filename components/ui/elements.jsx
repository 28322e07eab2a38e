// A Box is a View for the rows of long lists. It takes styles, ARIA and pointer events, and holds absolute children only
// with `position: 'relative'`.
export {View as Box, Text as Words} from 'react-native';
export {default as Glyph} from '@expo/vector-icons/Ionicons';
