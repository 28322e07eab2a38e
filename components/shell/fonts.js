import Ionicons from '@expo/vector-icons/Ionicons';

const font = (uri) => ({uri, display: 'swap'});

export const FONTS = {
    'Inter-Regular': font(require('@/assets/fonts/Inter-Regular.ttf')),
    'Inter-Medium': font(require('@/assets/fonts/Inter-Medium.ttf')),
    'Inter-SemiBold': font(require('@/assets/fonts/Inter-SemiBold.ttf')),
    ...Ionicons.font,
};
