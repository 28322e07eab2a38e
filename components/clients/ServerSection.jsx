import {useTranslation} from 'react-i18next';
import {CopyRow, Section} from '@/components/ui';

/** One protocol's host and ports, and for DAV the account's address there. */
export default function ServerSection({protocol, name, server: {host, ports, url}}) {
    const {t} = useTranslation('clients');
    return (
        <Section title={t(`purposes.${protocol}`)} footer={t(`notes.${protocol}`)}>
            {url && <CopyRow title={t('url', {name})} value={url} />}
            <CopyRow title={t('host', {name})} value={host} />
            {ports.map(({port, security}) => (
                <CopyRow key={port} title={t(`ports.${security}`, {name})} value={String(port)} />
            ))}
        </Section>
    );
}
