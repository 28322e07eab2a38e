import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, Icon, ListRow, Section} from '@/components/ui';
import {guestsOf} from '@/helpers/calendar/eventForm';

const UNFOLDED = 12;
const MARKS = {
    accepted: {name: 'checkmark-circle', color: 'success'},
    tentative: {name: 'help-circle', color: 'warning'},
    declined: {name: 'close-circle', color: 'error'},
    needsAction: {name: 'time-outline', color: 'faint'},
    undelivered: {name: 'alert-circle', color: 'error'},
};

export default function Attendees({event}) {
    const {t} = useTranslation('calendar');
    const [showsAll, setShowsAll] = useState(false);
    const guests = guestsOf(event);
    if (guests.length === 0) return null;

    function row({email, name, status}) {
        const failure = event.undelivered?.find((other) => other.email === email);
        const state = failure ? t('status.undelivered', {reason: failure.reason}) : t(`status.${status}`);
        const mark = MARKS[failure ? 'undelivered' : status];
        const isNamed = name && name !== email;
        return (
            <ListRow
                key={email}
                left={<Avatar name={name || email} size={34} />}
                title={name || email}
                subtitle={isNamed ? `${state} · ${email}` : state}
                mark={mark && <Icon size={20} {...mark} />}
            />
        );
    }

    return (
        <Section title={t('fields.attendees')}>
            {event.organizer && row({email: event.organizer, name: event.organizerName, status: 'organizer'})}
            {(showsAll ? guests : guests.slice(0, UNFOLDED)).map(row)}
            {!showsAll && guests.length > UNFOLDED && (
                <ListRow
                    title={t('showAll', {total: guests.length})}
                    chevron="chevron-down"
                    onPress={() => setShowsAll(true)}
                />
            )}
        </Section>
    );
}
