import {useTranslation} from 'react-i18next';
import {Banner, confirm, showActions} from '@/components/ui';
import {formatDate} from '@/helpers/format';
import {useProtectedLinks} from '@/hooks/keys/useProtectedLinks';

/** On the Sent copy of a protected message: until when its links work, and a way to end them sooner. */
export default function ProtectedLinks({messageId, readOnly}) {
    const {t} = useTranslation('keys');
    const {links, revoke} = useProtectedLinks(messageId);
    if (links.length === 0) return null;

    const date = formatDate(links[0].expiresAt);
    const open = links.filter(({state}) => state === 'open');
    if (open.length === 0) {
        const state = links.every((link) => link.state === 'revoked') ? 'revoked' : 'expired';
        return (
            <Banner tone="neutral" icon="unlink-outline" message={t(`links.${state}`, {count: links.length, date})} />
        );
    }

    async function askToRevoke(link) {
        const message = link ? t('links.revokeOne', {address: link.address}) : t('links.revokeAll');
        const question = {title: t('links.revokeTitle'), message, confirmLabel: t('links.revoke'), destructive: true};
        if (await confirm(question)) await revoke(link?.id);
    }

    function choose() {
        if (open.length === 1) return askToRevoke(open[0]);
        const each = open.map((link) => ({label: link.address, onPress: () => askToRevoke(link)}));
        const all = {label: t('links.everyone'), destructive: true, onPress: () => askToRevoke(null)};
        return showActions({title: t('links.revokeTitle'), actions: [all, ...each]});
    }

    return (
        <Banner
            icon="link-outline"
            message={t('links.open', {count: open.length, date})}
            action={!readOnly && {label: t('links.revoke'), destructive: true, onPress: choose}}
        />
    );
}
