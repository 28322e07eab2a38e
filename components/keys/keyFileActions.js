import {getStringAsync} from 'expo-clipboard';
import i18next from 'i18next';
import {MAX_KEY_RECORD_BYTES} from '@/common/limits';
import {utf8Bytes} from '@/common/mime/bytes';
import {KeyError} from '@/common/pgp/errors';
import {copyText, pickFiles, showActions} from '@/components/ui';
import {discardFile, fileFromBytes, readBytes} from '@/helpers/files/files';
import {canShare, saveFile, shareFile} from '@/helpers/files/handOver';
import {publicKeyFile} from '@/helpers/keys/ownKeys';

const t = (key) => i18next.t(key, {ns: 'keys'});

async function readPickedFile() {
    const [file] = await pickFiles({multiple: false});
    if (!file) return null;
    try {
        if (file.size > MAX_KEY_RECORD_BYTES) throw new KeyError('key_unreadable');
        return await readBytes(file);
    } finally {
        // The picker's copy may be a private key.
        await discardFile(file);
    }
}

/** Menu entries that hand the bytes of a key to `onKey`. */
export const keySources = (onKey) => [
    {
        icon: 'document-outline',
        label: t('source.file'),
        onPress: () => readPickedFile().then((bytes) => bytes && onKey(bytes)),
    },
    {
        icon: 'clipboard-outline',
        label: t('source.clipboard'),
        async onPress() {
            const text = await getStringAsync().catch(() => {
                throw new KeyError('clipboard_refused');
            });
            await onKey(utf8Bytes(text));
        },
    },
];

/** Saves or shares `{name, mime, bytes}`, and keeps no file of it. */
export async function handOut(content, deliver = saveFile) {
    const file = await fileFromBytes(content);
    await deliver(file).finally(() => discardFile(file));
}

export function exportPublicKey(address, publicKey) {
    const file = publicKeyFile(address, publicKey);
    showActions({
        title: t('exportKey.title'),
        actions: [
            {icon: 'download-outline', label: t('exportKey.save'), onPress: () => handOut(file)},
            {icon: 'copy-outline', label: t('exportKey.copy'), onPress: () => copyText(publicKey)},
            canShare && {icon: 'share-outline', label: t('share'), onPress: () => handOut(file, shareFile)},
        ],
    });
}
