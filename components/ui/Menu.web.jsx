import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Overlay} from './Overlay';
import {Sheet} from './Sheet';
import {FLOATING_SHADOW, HAIRLINE, radius, space, useColors, useWide} from './theme';

const WIDTH = 280;

function placeBeside(opener) {
    const {top, bottom, left, right, height} = opener.getBoundingClientRect();
    if (height > window.innerHeight / 3) return null;
    const start = left < window.innerWidth / 2 ? left : right - WIDTH;
    const below = window.innerHeight - bottom;
    return {
        left: Math.max(space.sm, start),
        maxHeight: Math.max(top, below) - space.lg,
        ...(below >= top ? {top: bottom + space.xs} : {bottom: window.innerHeight - top + space.sm}),
    };
}

/** On a wide screen a menu opens beside the button that was pressed. */
export function Menu(props) {
    const {t} = useTranslation();
    const colors = useColors();
    const [place] = useState(() => placeBeside(document.activeElement));
    if (!useWide() || !place) return <Sheet {...props} />;

    return (
        <Overlay clear label={props.title ?? t('actions')} onClose={props.onClose}>
            <ScrollView style={[styles.menu, place, {backgroundColor: colors.raised, borderColor: colors.divider}]}>
                {props.children}
            </ScrollView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    menu: {
        position: 'absolute',
        width: WIDTH,
        borderWidth: HAIRLINE,
        borderRadius: radius.card,
        boxShadow: FLOATING_SHADOW,
    },
});
