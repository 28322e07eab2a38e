import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/ui/Banner';
import {confirm} from '@/components/ui/questions';
import {countUnsent, forgetAccount} from '@/helpers/accounts/accounts';

/** Says that a sign-in has ended, and that its unsent work waits for the next one. */
export default function ExpiredNotice({account: {id, address}, action}) {
    const {t} = useTranslation('auth');
    const [unsent, setUnsent] = useState(0);
    useEffect(() => void countUnsent(id).then(setUnsent), [id]);

    async function dismiss() {
        const count = await countUnsent(id);
        const warning = {title: t('expired.discard'), message: t('settings:signOut.unsent', {count})};
        if (count === 0 || (await confirm({...warning, confirmLabel: t('delete'), destructive: true})))
            await forgetAccount(id);
    }

    return (
        <Banner
            rounded
            tone="warning"
            title={t('expired.title', {address})}
            message={unsent > 0 ? t('expired.unsent', {count: unsent}) : t('expired.message')}
            action={action}
            onDismiss={dismiss}
        />
    );
}
