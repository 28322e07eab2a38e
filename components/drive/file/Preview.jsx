import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {HAIRLINE, radius, space, Text, useColors} from '@/components/ui';
import {mimeOf, nameOf} from '@/helpers/drive/items';
import {previewKindOf, readAsText} from '@/helpers/drive/previews';
import {discardFile, fileFromBytes, lendUri} from '@/helpers/files/files';

const NARROWEST_PICTURE = 3 / 4;

/** Shows a picture or a text; for anything else, and for bytes that are not what they claim, `fallback`. */
export default function Preview(props) {
    const Shown = {picture: Picture, text: PlainText}[previewKindOf(props.item)];
    return Shown ? <Shown {...props} /> : props.fallback;
}

function useFrame() {
    const colors = useColors();
    return [styles.frame, {backgroundColor: colors.surface, borderColor: colors.divider}];
}

function Picture({item, bytes, fallback}) {
    const frame = useFrame();
    const [{uri, aspectRatio = 4 / 3, failed}, setPicture] = useState({});
    const [name, mime] = [nameOf(item), mimeOf(item)];

    // On a phone the picture is a file in the cache, which must not outlast this view.
    useEffect(() => {
        const file = fileFromBytes({name, mime, bytes});
        const {uri, release} = lendUri(file);
        const show = (width, height) => setPicture({uri, aspectRatio: Math.max(width / height, NARROWEST_PICTURE)});
        Image.getSize(uri, show, () => setPicture({failed: true}));
        return () => {
            release();
            discardFile(file);
        };
    }, [name, mime, bytes]);

    if (failed) return fallback;
    return (
        <View style={[frame, {aspectRatio}]}>
            {Boolean(uri) && (
                <Image
                    accessible
                    aria-label={name}
                    source={{uri}}
                    resizeMode="contain"
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

function PlainText({bytes, fallback}) {
    const {t} = useTranslation('drive');
    const frame = useFrame();
    const read = useMemo(() => readAsText(bytes), [bytes]);
    if (!read) return fallback;
    const note = read.isCut ? t('preview.cut') : !read.text && t('preview.empty');

    return (
        <ScrollView nestedScrollEnabled tabIndex={0} style={[frame, styles.page]} contentContainerStyle={styles.text}>
            {Boolean(read.text) && (
                <Text selectable variant="mono">
                    {read.text}
                </Text>
            )}
            {Boolean(note) && (
                <Text variant="footnote" color="muted" center>
                    {note}
                </Text>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    frame: {borderRadius: radius.card, borderWidth: HAIRLINE, overflow: 'hidden'},
    page: {flexGrow: 0, flexShrink: 0, maxHeight: 440},
    text: {padding: space.lg, gap: space.md},
});
