import {StyleSheet} from 'react-native';
import {PALETTE} from '@/common/palette';
import {Box, Icon, useColors, useTint} from '@/components/ui';
import {familyOf} from '@/helpers/drive/items';
import {t} from '@/helpers/drive/texts';

const [BLUE, GREEN, ORANGE, RED, PURPLE, TEAL, PINK, INDIGO, , BROWN] = PALETTE;

const LOOKS = {
    image: ['image-outline', TEAL],
    video: ['film-outline', PURPLE],
    audio: ['musical-notes-outline', PINK],
    pdf: ['reader-outline', RED],
    table: ['grid-outline', GREEN],
    slides: ['easel-outline', ORANGE],
    archive: ['archive-outline', BROWN],
    code: ['code-slash-outline', INDIGO],
    text: ['document-text-outline', BLUE],
    pgp: ['document-lock-outline', GREEN],
    other: ['document-outline'],
};

/** The picture that stands for a folder, or for a kind of file. */
export default function ItemTile({item, size = 40}) {
    const colors = useColors();
    const [icon, color = colors.faint] = LOOKS[familyOf(item)] ?? [];
    const {soft, text} = useTint(color);
    const box = [styles.tile, {width: size, height: size}];

    if (icon) {
        return (
            <Box style={[box, {borderRadius: size / 4.5, backgroundColor: soft}]}>
                <Icon name={icon} size={size * 0.55} color={text} />
            </Box>
        );
    }
    const emblem = item.keyFolderId ? 'lock-closed' : item.workspaceId && 'people';
    return (
        <Box style={[box, styles.folder]}>
            <Icon name="folder" size={size * 0.95} color="accent" />
            {Boolean(emblem) && (
                <Icon
                    name={emblem}
                    label={item.keyFolderId && t('encrypted.title')}
                    size={size * 0.33}
                    color="onFill"
                    style={[styles.emblem, {top: size * 0.47}]}
                />
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    tile: {alignItems: 'center', justifyContent: 'center'},
    folder: {position: 'relative'},
    emblem: {position: 'absolute'},
});
