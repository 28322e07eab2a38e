import {useTranslation} from 'react-i18next';
import ContactKey from '@/components/keys/ContactKey';
import {keySources} from '@/components/keys/keyFileActions';
import {Button, Section, showActions} from '@/components/ui';
import {readPublicKey} from '@/helpers/keys/importing';
import FieldGroup from './FieldGroup';

const NO_ADDRESSES = [];

export default function KeyField({value, onChange}) {
    const {t} = useTranslation('contacts');

    const actions = keySources(async (bytes) => onChange(await readPublicKey(bytes)));
    return (
        <FieldGroup
            title={t('fields.publicKey')}
            addLabel={t('adding.publicKey')}
            onAdd={value ? undefined : () => showActions({title: t('fields.publicKey'), actions})}
        >
            {value && (
                <Section>
                    <ContactKey publicKey={value} addresses={NO_ADDRESSES} />
                    <Button destructive variant="plain" title={t('removeKey')} onPress={() => onChange(null)} />
                </Section>
            )}
        </FieldGroup>
    );
}
