import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import * as z from 'zod';
import {isEmailAddress} from '@/common/addresses';
import {prompt, radius, TOUCH, Touchable, useColors} from '@/components/ui';
import {applyFormat, setLink, useFormats} from './BodyEditor';
import {FORMATS} from './formats';

// Ionicons has none of these; they are drawn to match its outlines.
const GLYPHS = {
    bold: 'M7.5 5h5.5a3.4 3.4 0 0 1 0 6.8H7.5zM7.5 11.8h6.4a3.6 3.6 0 0 1 0 7.2H7.5z',
    italic: 'M10.5 5h7M6.5 19h7M14 5l-4 14',
    underline: 'M7.5 4.5v7a4.5 4.5 0 0 0 9 0v-7M6 20h12',
    bulletList: 'M9.5 6.5H20M9.5 12H20M9.5 17.5H20M4.6 6.5h.8M4.6 12h.8M4.6 17.5h.8',
    orderedList: 'M11 6.5h9M11 12h9M11 17.5h9M4.4 5.8 6 4.6V10M4.2 15c.6-1.7 3-1.3 2.8.3-.1 1.2-2.7 2.5-2.7 4h3',
    blockquote: 'M5 5v14M10 7.5h10M10 12h10M10 16.5h6',
    link: 'M10 16.5H7.5a4.5 4.5 0 0 1 0-9H10M14 7.5h2.5a4.5 4.5 0 0 1 0 9H14M8.5 12h7',
};

const withScheme = (text) =>
    !text || /^[a-z]+:(?!\d{1,5}(\/|$))/i.test(text) ? text : (isEmailAddress(text) ? 'mailto:' : 'https://') + text;
const linkAddress = z
    .string()
    .trim()
    .overwrite(withScheme)
    .regex(/^((https?:\/\/|mailto:|tel:)\S+)?$/i, 'link_format');

export default function FormatBar({editor}) {
    const {t} = useTranslation('compose');
    const formats = useFormats(editor);

    async function editLink() {
        const href = await prompt({
            title: t('formats.link'),
            label: t('linkAddress'),
            hint: formats.link && t('linkHint'),
            initialValue: formats.link ?? '',
            schema: linkAddress,
            inputMode: 'url',
            autoCapitalize: 'none',
        });
        if (href !== null) setLink(editor, href);
    }

    return (
        <ScrollView horizontal role="toolbar" aria-label={t('formatting')} keyboardShouldPersistTaps="always">
            {FORMATS.map(({name, command}) => (
                <FormatButton key={name} name={name} on={formats[name]} onPress={() => applyFormat(editor, command)} />
            ))}
            <FormatButton name="link" on={Boolean(formats.link)} disabled={!formats.canLink} onPress={editLink} />
        </ScrollView>
    );
}

function FormatButton({name, on, ...touch}) {
    const {t} = useTranslation('compose');
    const colors = useColors();
    return (
        <Touchable
            label={t(`formats.${name}`)}
            aria-pressed={on}
            accessibilityState={{selected: on}}
            {...touch}
            style={[styles.button, on && {backgroundColor: colors.primarySoft}]}
        >
            <Svg
                aria-hidden
                width={22}
                height={22}
                viewBox="0 0 24 24"
                fill="none"
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                <Path
                    d={GLYPHS[name]}
                    stroke={on ? colors.primary : colors.muted}
                    strokeWidth={name === 'bold' ? 2.2 : 1.6}
                />
            </Svg>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {width: TOUCH, height: TOUCH, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center'},
});
