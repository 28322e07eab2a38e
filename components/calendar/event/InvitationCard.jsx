import {useQuery} from '@tanstack/react-query';
import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {speaksFor} from '@/common/calendar/people';
import {Banner, Button, HAIRLINE, Icon, radius, showSnackbar, space, Text, useColors} from '@/components/ui';
import {eventHref} from '@/helpers/calendar/links';
import {calendarsQuery, copyQuery, refreshEvents} from '@/helpers/calendar/queries';
import {discardFile, fileFromBytes} from '@/helpers/files/files';
import {useCalendars} from '@/hooks/calendar/useCalendars';
import {useAccount} from '@/hooks/useAccount';
import AnswerButtons from './AnswerButtons';
import EventHeading from './EventHeading';

async function addToPersonalCalendar(account, text) {
    const [personal] = await account.queryClient.ensureQueryData(calendarsQuery(account));
    const file = await fileFromBytes({name: 'event.ics', mime: 'text/calendar', bytes: new TextEncoder().encode(text)});
    await account.api.upload(`/calendars/${personal.id}/import`, {file}).finally(() => discardFile(file));
}

function headline(t, {method, organizer, organizerName, attendees}, sender) {
    const {name, status = 'needsAction'} = attendees.find(({email}) => email === sender) ?? {};
    if (method === 'REPLY') return t(`invitation.REPLY.${status}`, {name: name ?? sender});
    if (method === 'COUNTER') return t('invitation.COUNTER', {name: name ?? sender});
    const isFromHost = method === 'REQUEST' || method === 'CANCEL';
    return isFromHost
        ? t(`invitation.${method}`, {name: (speaksFor(sender, organizer) && organizerName) || sender})
        : t('event');
}

export default function InvitationCard({invitation, sender, isEncrypted}) {
    const {t} = useTranslation('calendar');
    const colors = useColors();
    const account = useAccount();
    const {method, organizer, text} = invitation;

    // Nothing from encrypted mail, not even the event's UID, reaches the server until the user acts on it.
    const [isPrivate, setPrivate] = useState(isEncrypted);
    const copy = useQuery({...copyQuery(account, invitation), enabled: !isPrivate}).data;
    const color = useCalendars().data?.find(({id}) => id === copy?.calendarId)?.color;

    async function act(request, report) {
        await request;
        setPrivate(false);
        await refreshEvents(account);
        if (report) showSnackbar(report);
    }
    const send = (status) => account.api.post('/invitations', {text, from: sender, status});
    const answer = (status) => act(send(status), !copy && t(`status.${status}`));

    const isOutdated = method === 'REQUEST' && copy?.sequence > invitation.sequence && !copy.cancelled;
    const shown = copy && (isOutdated || !invitation.start) ? copy : invitation;
    const isOwn = organizer === account.address || (copy && !copy.myStatus);
    const mayAnswer = method === 'REQUEST' && !copy?.cancelled && !isOwn;
    const isPassedOn = (method === 'REQUEST' || method === 'CANCEL') && !speaksFor(sender, organizer);
    const notes = [
        isOutdated && t('invitation.outdated'),
        method !== 'CANCEL' && copy?.cancelled && t('errors.event_cancelled'),
        isPrivate && t('invitation.leavesEncryption'),
    ];

    return (
        <View style={[styles.card, {borderColor: colors.border}]}>
            <View style={styles.headline}>
                <Icon name="calendar-outline" size={16} color="muted" />
                <Text variant="footnote" weight="medium" color="muted" style={styles.fill}>
                    {headline(t, invitation, sender)}
                </Text>
            </View>
            <EventHeading
                event={shown}
                color={color}
                variant="headline"
                cancelled={copy?.cancelled ?? method === 'CANCEL'}
            >
                {shown.location && (
                    <Text variant="callout" color="muted" numberOfLines={2}>
                        {shown.location}
                    </Text>
                )}
            </EventHeading>
            {isPassedOn && <Banner rounded tone="warning" message={t('invitation.notFromOrganizer', {organizer})} />}
            {mayAnswer && <AnswerButtons status={copy?.myStatus} onAnswer={answer} />}
            {method === 'PUBLISH' && !copy && (
                <Button
                    small
                    variant="tinted"
                    title={t('invitation.add')}
                    onPress={() => act(addToPersonalCalendar(account, text))}
                />
            )}
            {isPrivate && (method === 'REPLY' || (method === 'CANCEL' && !isPassedOn)) && (
                <Button
                    small
                    variant="tinted"
                    title={t('invitation.apply')}
                    onPress={() => act(send(), t('invitation.applied'))}
                />
            )}
            {notes.filter(Boolean).map((note) => (
                <Text key={note} variant="footnote" color="muted">
                    {note}
                </Text>
            ))}
            {copy && !copy.cancelled && (
                <Button
                    small
                    variant="plain"
                    title={t('invitation.show')}
                    onPress={() => router.push(eventHref(copy))}
                    style={styles.link}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {maxWidth: 520, padding: space.md, gap: space.md, borderWidth: HAIRLINE, borderRadius: radius.card},
    headline: {flexDirection: 'row', alignItems: 'center', gap: 6},
    fill: {flex: 1},
    link: {marginVertical: -space.sm},
});
