import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from './theme';

const FULL_PULL = 56;

/** Pull to refresh for touch screens. A ScrollView hands itself in as `children`. */
export function RefreshControl({refreshing, onRefresh, style, children}) {
    const {t} = useTranslation();
    const colors = useColors();
    const origin = useRef(null);
    const [pull, setPull] = useState(0);
    const height = refreshing ? FULL_PULL : pull;

    function start({currentTarget, touches}) {
        origin.current = currentTarget.lastElementChild.scrollTop <= 0 ? touches[0] : null;
    }

    function move({touches}) {
        if (!origin.current) return;
        const down = touches[0].clientY - origin.current.clientY;
        const sideways = Math.abs(touches[0].clientX - origin.current.clientX);
        setPull(down > 2 * sideways ? Math.min(down / 2, FULL_PULL) : 0);
    }

    function release() {
        if (pull === FULL_PULL && !refreshing) onRefresh();
        setPull(0);
    }

    return (
        <View
            style={style}
            onTouchStart={start}
            onTouchMove={move}
            onTouchEnd={release}
            onTouchCancel={() => setPull(0)}
        >
            <View style={[styles.well, {height, opacity: height / FULL_PULL}]}>
                {height > 0 && <ActivityIndicator aria-label={t('loading')} color={colors.faint} />}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    well: {justifyContent: 'center', overflow: 'hidden'},
});
