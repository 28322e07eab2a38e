import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {allows} from '@/common/workspaces/rights';
import ConfirmRecoveryDialog from '@/components/keys/ConfirmRecoveryDialog';
import {confirm, Section, SwitchRow} from '@/components/ui';
import {reportFailure} from '@/helpers/notices';
import {useMailboxActions} from '@/hooks/mail/useMailboxSettings';

export default function EncryptIncoming({mailbox}) {
    const {t} = useTranslation('mail');
    const {update} = useMailboxActions(mailbox);
    const [confirming, setConfirming] = useState(false);

    async function change(on) {
        if (!on) return update({encryptIncoming: false});
        const question = {title: t('encryptIncoming.question'), message: t('encryptIncoming.warning')};
        setConfirming(await confirm({...question, confirmLabel: t('continue')}));
    }

    function turnOn() {
        setConfirming(false);
        return reportFailure(() => update({encryptIncoming: true}));
    }

    return (
        <>
            <Section title={t('encryptIncoming.section')} footer={t('encryptIncoming.hint')}>
                <SwitchRow
                    icon="lock-closed-outline"
                    title={t('encryptIncoming.title')}
                    value={mailbox.encryptIncoming}
                    disabled={!allows(mailbox.right, 'manage')}
                    onChange={change}
                />
            </Section>
            <ConfirmRecoveryDialog visible={confirming} onConfirmed={turnOn} onClose={() => setConfirming(false)} />
        </>
    );
}
