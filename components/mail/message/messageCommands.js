import {handOverOnce} from '@/components/drive/actions/handOver';
import {importSenderKey} from '@/components/keys/correspondentActions';
import {present} from '@/components/ui';
import {saveFile} from '@/helpers/files/handOver';
import {isOutgoing, isSealed} from '@/helpers/mail/rows';
import {canWrite} from '../commands';
import {compose, pushAs} from '../navigation';
import {t} from '../wording';
import HeadersSheet from './HeadersSheet';

export function answerCommands(message) {
    const {account, id, to, cc} = message;
    if (!canWrite(message) || message.status === 'draft') return {};
    const answer = (kind, icon, keys) => ({icon, keys, label: t(kind), onPress: () => compose(account, {[kind]: id})});
    const others = [...to, ...cc].filter((address) => address.toLowerCase() !== message.deliveredTo);
    return {
        reply: answer('reply', 'arrow-undo-outline', 'r'),
        replyAll: others.length > (message.deliveredTo ? 0 : 1) && answer('replyAll', 'people-outline', 'a'),
        forward: answer('forward', 'arrow-redo-outline', 'f'),
    };
}

export function inspectingCommands(message, content) {
    const {account, id, from: address, fromName: name} = message;
    async function download() {
        const file = {name: `${(!isSealed(message) && message.subject) || t('message')}.eml`, mime: 'message/rfc822'};
        await handOverOnce(await account.api.download(`/messages/${id}/raw`, file), saveFile);
    }
    const importKey = () => importSenderKey(account, {address, name}, content?.opened?.offeredKeys);
    const addContact = () => pushAs(account, '/contact/edit', {name, email: address});
    const hasSender = !isOutgoing(message) && address !== '';
    return [
        hasSender && {icon: 'person-add-outline', label: t('addToContacts'), onPress: addContact},
        hasSender && {icon: 'key-outline', label: t('keys:offer.importSender'), onPress: importKey},
        {
            icon: 'code-slash-outline',
            label: t('showHeaders'),
            onPress: () => present(HeadersSheet, {headers: message.headers}),
        },
        {icon: 'download-outline', label: t('saveOriginal'), onPress: download},
    ];
}
