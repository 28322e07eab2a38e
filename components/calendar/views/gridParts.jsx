import {Text, Touchable} from '@/components/ui';

export const HAS_MOUSE = false;

export const GridStyles = () => null;

export const GridButton = Touchable;

/** Its style has the user's text size worked in already; see `typeAt`. */
export function GridText({lines = 1, label, isSilent, onPress, ...props}) {
    return (
        <Text
            numberOfLines={lines}
            allowFontScaling={false}
            aria-hidden={isSilent}
            {...(onPress && {role: 'button', 'aria-label': label, onPress})}
            {...props}
        />
    );
}
