import {useMemo} from 'react';
import {Appearance, Dimensions, Platform, StyleSheet} from 'react-native';
import tinycolor from 'tinycolor2';
import {create} from 'zustand';
import {readFontScale} from './fontScale';

// iOS system colours. A plain tone is for text and icons, and is shaded until it meets WCAG AA on every ground here;
// its Fill carries `onFill` text, and its Soft is a ground for the plain tone.
const light = {
    isDark: false,
    accent: '#007AFF',
    primary: '#0062CE',
    primaryFill: '#0071EB',
    primarySoft: '#E1EEFF',
    onFill: '#FFFFFF',
    background: '#F2F2F7',
    surface: '#FFFFFF',
    raised: '#FFFFFF',
    fill: '#E8E8ED',
    thumb: '#FFFFFF',
    border: '#C7C7CC',
    divider: '#DEDEE3',
    text: '#000000',
    muted: '#636368',
    faint: '#8E8E93',
    error: '#C9190F',
    errorFill: '#E0261C',
    errorSoft: '#FFE9E7',
    success: '#19702F',
    successFill: '#1F8739',
    successSoft: '#E1F6E6',
    warning: '#8F5100',
    warningFill: '#B56100',
    warningSoft: '#FFF1DB',
    hover: 'rgba(0, 0, 0, 0.045)',
    pressed: 'rgba(0, 0, 0, 0.11)',
    scrim: 'rgba(0, 0, 0, 0.4)',
    snackbar: '#2C2C2E',
    snackbarAction: '#7DBBFF',
};

const dark = {
    ...light,
    isDark: true,
    accent: '#0A84FF',
    primary: '#459FFF',
    primarySoft: '#0F2944',
    background: '#000000',
    surface: '#1C1C1E',
    raised: '#28282A',
    fill: '#2C2C2E',
    thumb: '#5A5A5F',
    border: '#38383A',
    divider: '#38383A',
    text: '#FFFFFF',
    muted: '#A1A1A8',
    error: '#FF6961',
    errorSoft: '#3D1715',
    success: '#30D158',
    successSoft: '#11301A',
    warning: '#FFB340',
    warningSoft: '#38280C',
    hover: 'rgba(255, 255, 255, 0.06)',
    pressed: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.62)',
    snackbar: '#3A3A3C',
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radius = {control: 8, card: 12, dialog: 14, pill: 999};
export const HAIRLINE = StyleSheet.hairlineWidth;
export const TOUCH = 44;
export const CONTROL_HEIGHT = 48;
export const COLUMN_WIDTH = 680;
export const SHEET_WIDTH = 560;
export const FLOATING_SHADOW = '0 8px 28px rgba(0, 0, 0, 0.18), 0 1px 3px rgba(0, 0, 0, 0.12)';

const LEAST_WIDTH = {tablet: 740, laptop: 1000, desktop: 1180};
// Text that is larger still needs wider panes, so fewer of them fit.
const TEXT_SCALE_IN_PANES = 1.35;

// A browser draws in its own face until ours has arrived.
const face = (name) => Platform.select({web: `${name}, system-ui, sans-serif`, default: name});

export const fonts = {
    regular: face('Inter-Regular'),
    medium: face('Inter-Medium'),
    semibold: face('Inter-SemiBold'),
    mono: Platform.select({ios: 'Menlo', android: 'monospace', web: 'ui-monospace, Menlo, Consolas, monospace'}),
};

function readDisplay() {
    const fontScale = readFontScale();
    return {
        colors: Appearance.getColorScheme() === 'dark' ? dark : light,
        fontScale,
        room: Dimensions.get('window').width / Math.max(1, fontScale / TEXT_SCALE_IN_PANES),
    };
}

// One subscription serves every component, so that all of them change in the same frame.
const useDisplay = create(readDisplay);
Appearance.addChangeListener(() => useDisplay.setState(readDisplay));
Dimensions.addEventListener('change', () => useDisplay.setState(readDisplay));

const colorsOf = ({colors}) => colors;

export const useColors = () => useDisplay(colorsOf);

/** How much larger than usual the user wants text, by the phone's or the browser's settings. */
export const useFontScale = () => useDisplay(({fontScale}) => fontScale);

/** A `tablet` has room for two panes, a `laptop` for a table or grid beside a sidebar, a `desktop` for three panes. */
export const useAtLeast = (size) => useDisplay(({room}) => room >= LEAST_WIDTH[size]);

/** Whether the rail, a list and its detail fit side by side. */
export const useWide = () => useAtLeast('tablet');

const tints = new Map();

/** Pairs of ground and text in a colour that a user chose, each readable by WCAG AA. */
export function tintOf(color, {isDark, surface}) {
    const key = `${color} ${surface}`;
    if (!tints.has(key)) {
        const soft = tinycolor.mix(surface, color, isDark ? 26 : 15).toHexString();
        const text = tinycolor(color);
        while (!tinycolor.isReadable(text, soft)) text.lighten(isDark ? 3 : -3);
        const onSolid = tinycolor.isReadable(color, '#FFFFFF') ? '#FFFFFF' : '#000000';
        tints.set(key, {soft, text: text.toHexString(), solid: color, onSolid});
    }
    return tints.get(key);
}

export function useTint(color) {
    const colors = useColors();
    return useMemo(() => tintOf(color ?? colors.accent, colors), [color, colors]);
}
