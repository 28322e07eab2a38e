import {useTranslation} from 'react-i18next';
import {birthdayParts} from '@/common/contacts/birthdays';
import ContactKey from '@/components/keys/ContactKey';
import {Avatar, copyText, IconButton, ListRow, Section, Text} from '@/components/ui';
import {formatDate} from '@/helpers/format';
import {call, writeTo} from './reach';

const LEAP_YEAR = 2000;

function formatBirthday(birthday) {
    const {year, month, day} = birthdayParts(birthday);
    const options = {day: 'numeric', month: 'long', timeZone: 'UTC', ...(year && {year: 'numeric'})};
    return formatDate(Date.UTC(year ?? LEAP_YEAR, month - 1, day), options);
}

function formatAddress({street, postalCode, city, region, country}) {
    return [street, `${postalCode} ${city}`.trim(), region, country].filter(Boolean).join('\n');
}

/** A section for each kind of fact that the contact has. */
export default function ContactFacts({contact}) {
    const {t} = useTranslation('contacts');
    const {emails, emailTypes, phones, phoneTypes, addresses, birthday, comment, publicKey, members = []} = contact;
    return (
        <>
            <Values
                title={t('fields.emails')}
                values={emails}
                types={emailTypes}
                onPress={(address) => writeTo(contact, address)}
            />
            <Values title={t('fields.phones')} values={phones} types={phoneTypes} onPress={call} />
            <Values
                title={t('fields.addresses')}
                values={addresses.map(formatAddress)}
                types={addresses.map(({type}) => type)}
            />
            {birthday && (
                <Section title={t('fields.birthday')}>
                    <ListRow title={formatBirthday(birthday)} />
                </Section>
            )}
            {Boolean(comment) && (
                <Section padded title={t('fields.comment')}>
                    <Text selectable>{comment}</Text>
                </Section>
            )}
            {publicKey && (
                <Section title={t('fields.publicKey')}>
                    <ContactKey publicKey={publicKey} addresses={emails} />
                </Section>
            )}
            {members.length > 0 && (
                <Section title={t('lists.members', {count: members.length})}>
                    {members.map(({id, name}) => (
                        <ListRow
                            key={id}
                            title={name}
                            lines={1}
                            left={<Avatar name={name} size={32} />}
                            href={`/contact/${id}`}
                        />
                    ))}
                </Section>
            )}
        </>
    );
}

function Values({title, values, types, onPress}) {
    const {t} = useTranslation('contacts');
    if (values.length === 0) return null;
    return (
        <Section title={title}>
            {values.map((value, at) => (
                <ListRow
                    key={at}
                    title={value}
                    subtitle={types[at] !== 'other' && t(`types.${types[at]}`)}
                    onPress={onPress && (() => onPress(value))}
                    right={<CopyButton name={value} text={value} />}
                />
            ))}
        </Section>
    );
}

function CopyButton({name, text}) {
    const {t} = useTranslation('contacts');
    return (
        <IconButton
            icon="copy-outline"
            size={19}
            color="muted"
            label={t('copyValue', {name})}
            onPress={() => copyText(text)}
        />
    );
}
