import {router} from 'expo-router';
import i18next from 'i18next';
import {tintOf} from '@/components/ui';
import {eventHref} from '@/helpers/calendar/links';
import {describeSpan, titleOf} from '@/helpers/calendar/wording';

// Side by side: a browser that takes back `borderWidth` would also take the edge of a block that reuses the view.
const OUTLINE = {borderTopWidth: 1, borderRightWidth: 1, borderBottomWidth: 1, borderLeftWidth: 1};

export const openItem = ({event, start, recurrenceId}) => router.push(eventHref({id: event.id, start, recurrenceId}));

/** The user's answer in words, unless they accepted. */
export const openAnswerOf = ({event: {myStatus}}) =>
    myStatus && myStatus !== 'accepted' ? [i18next.t(`calendar:status.${myStatus}`)] : [];

/** It begins with the words that are `shown` after the title, which is how voice control finds it. */
export function labelOf(item, shown = []) {
    const details = new Set([...shown, ...describeSpan(item, item.event.allDay)]);
    return [titleOf(item.event), ...details, ...openAnswerOf(item)].join(', ');
}

/** An invitation is only outlined until it is accepted, and struck through once declined. */
export function lookOf({color, event: {myStatus}}, colors) {
    const {soft, text, solid} = tintOf(color, colors);
    const isOpen = Boolean(myStatus) && myStatus !== 'accepted';
    const outline = {...OUTLINE, borderColor: solid, borderStyle: myStatus === 'needsAction' ? 'dashed' : 'solid'};
    return {
        ink: text,
        edge: isOpen ? null : solid,
        box: {backgroundColor: isOpen ? colors.surface : soft, ...(isOpen && outline)},
        title: myStatus === 'declined' ? {textDecorationLine: 'line-through'} : null,
    };
}
