import {router} from 'expo-router';
import i18next from 'i18next';
import {tintOf} from '@/components/ui';
import {eventHref} from '@/helpers/calendar/links';
import {describeSpan, titleOf} from '@/helpers/calendar/wording';

export const openItem = ({event, start, recurrenceId}) => router.push(eventHref({id: event.id, start, recurrenceId}));

/** It begins with the words that are `shown` after the title, which is how voice control finds it. */
export function labelOf(item, shown) {
    const {allDay, myStatus} = item.event;
    const answer = myStatus && myStatus !== 'accepted' ? [i18next.t(`calendar:status.${myStatus}`)] : [];
    return [titleOf(item.event), ...new Set([...shown, ...describeSpan(item, allDay)]), ...answer].join(', ');
}

/** An invitation is only outlined until it is accepted, and struck through once declined. */
export function lookOf({color, event: {myStatus}}, colors) {
    const {soft, text, solid} = tintOf(color, colors);
    const isOpen = Boolean(myStatus) && myStatus !== 'accepted';
    const outline = {borderWidth: 1, borderColor: solid, borderStyle: myStatus === 'needsAction' ? 'dashed' : 'solid'};
    return {
        ink: text,
        edge: isOpen ? null : solid,
        box: {backgroundColor: isOpen ? colors.surface : soft, ...(isOpen && outline)},
        title: myStatus === 'declined' ? {textDecorationLine: 'line-through'} : null,
    };
}
