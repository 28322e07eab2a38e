import {useMutation, useQuery} from '@tanstack/react-query';
import {openURL} from 'expo-linking';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, copyText, Sheet, space, SwitchRow, Text} from '@/components/ui';
import {isFolder, nameOf} from '@/helpers/drive/items';
import {itemQuery, refreshDrive} from '@/helpers/drive/queries';
import {useAccount} from '@/hooks/useAccount';

export const mayPublish = (item) => !isFolder(item) && item.right === 'manage' && !item.keyFolderId;

export default function PublicLink({item}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const {publicToken, publicUrl} = useQuery(itemQuery(account, item.id)).data ?? item;
    const toggle = useMutation({
        mutationFn: (isOn) => account.api[isOn ? 'post' : 'delete'](`/files/${item.id}/public`),
        onSettled: () => refreshDrive(account),
    });

    return (
        <View>
            <SwitchRow
                icon="link-outline"
                title={t('link.title')}
                subtitle={publicToken ? t('link.on') : t('link.off')}
                value={Boolean(publicToken)}
                onChange={toggle.mutate}
            />
            {Boolean(publicUrl) && (
                <View style={styles.link}>
                    <Text selectable variant="footnote" color="muted" numberOfLines={1} ellipsizeMode="middle">
                        {publicUrl}
                    </Text>
                    <View style={styles.buttons}>
                        <Button
                            small
                            variant="tinted"
                            icon="copy-outline"
                            title={t('link.copy')}
                            onPress={() => copyText(publicUrl)}
                        />
                        <Button small variant="plain" title={t('link.open')} onPress={() => openURL(publicUrl)} />
                    </View>
                </View>
            )}
        </View>
    );
}

export function PublicLinkSheet({item, onDone}) {
    return (
        <Sheet title={nameOf(item)} onClose={onDone}>
            <PublicLink item={item} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    link: {paddingLeft: 50, paddingRight: space.lg, paddingBottom: space.md, gap: space.sm},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
