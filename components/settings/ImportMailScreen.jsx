import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {MAX_PHONE_IMPORT_BYTES} from '@/common/limits';
import {allows} from '@/common/workspaces/rights';
import {folderPath} from '@/components/mail/wording';
import {Button, inform, ListRow, pickFiles, QueryState, runImport, Screen, Section, Select} from '@/components/ui';
import {importMail} from '@/helpers/accounts/importMail';
import {discardFile} from '@/helpers/files/files';
import {formatSize} from '@/helpers/format';
import {inTreeOrder} from '@/helpers/mail/folders';
import {useFolders, useMailboxes} from '@/hooks/mail/useMailboxes';
import {useAccount} from '@/hooks/useAccount';
import About from './About';

const SOURCES = {gmail: 'Gmail', thunderbird: 'Thunderbird', apple: 'Apple Mail'};

export default function ImportMailScreen() {
    const {t} = useTranslation('settings');
    return (
        <Screen scroll title={t('importMail.title')} back="/settings">
            <About>{t('importMail.about')}</About>
            <QueryState query={useMailboxes()}>
                {(mailboxes) => <Importer mailboxes={mailboxes.filter(({right}) => allows(right, 'write'))} />}
            </QueryState>
            <Section title={t('importMail.from')}>
                {Object.entries(SOURCES).map(([key, name]) => (
                    <ListRow key={key} title={name} subtitle={t(`importMail.${key}`)} />
                ))}
            </Section>
        </Screen>
    );
}

function Importer({mailboxes}) {
    const {t} = useTranslation('settings');
    const account = useAccount();
    const [{mailboxId, folder}, setPlace] = useState({mailboxId: mailboxes[0].id});
    const folders = inTreeOrder(useFolders(mailboxId)).map((each) => ({value: each.id, label: folderPath(each)}));

    async function chooseAndImport() {
        const [file] = await pickFiles();
        if (!file) return;
        if (Platform.OS !== 'web' && file.size > MAX_PHONE_IMPORT_BYTES) {
            inform({title: file.name, message: t('importMail.tooLarge', {size: formatSize(MAX_PHONE_IMPORT_BYTES)})});
        } else {
            const upload = (watching) => importMail(account, {mailboxId, folder, file, ...watching});
            await runImport({title: file.name, upload});
        }
        discardFile(file);
    }

    return (
        <>
            <Section title={t('importMail.into')}>
                <Select
                    row
                    label={t('importMail.mailbox')}
                    value={mailboxId}
                    options={mailboxes.map(({id, address}) => ({value: id, label: address}))}
                    onChange={(id) => setPlace({mailboxId: id})}
                />
                <Select
                    row
                    label={t('importMail.folder')}
                    value={folder}
                    options={[{value: undefined, label: t('importMail.automatic')}, ...folders]}
                    onChange={(id) => setPlace({mailboxId, folder: id})}
                />
            </Section>
            <Button icon="document-outline" title={t('importMail.choose')} onPress={chooseAndImport} />
        </>
    );
}
