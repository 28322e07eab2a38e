import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow, present, Sheet} from '@/components/ui';
import {touches} from '@/helpers/calendar/agenda';
import {usualStart, wallOf} from '@/helpers/calendar/days';
import {newEventHref} from '@/helpers/calendar/links';
import {describeSpan, formatDay, titleOf} from '@/helpers/calendar/wording';
import {openAnswerOf, openItem} from './itemLook';

const detailsOf = (item) => [describeSpan(item, item.event.allDay)[1], ...openAnswerOf(item), item.event.location];

function DayList({day, items, onOpenDay, onDone}) {
    const {t} = useTranslation('calendar');
    const leaveTo = (go) => () => {
        onDone();
        go();
    };
    const addEvent = () => router.push(newEventHref(usualStart(day, wallOf(new Date()))));
    return (
        <Sheet title={formatDay(day)} onClose={onDone}>
            {items.map((item, place) => (
                <ListRow
                    key={place}
                    left={<Icon name="ellipse" size={12} color={item.color} />}
                    title={titleOf(item.event)}
                    subtitle={detailsOf(item).filter(Boolean).join(' · ')}
                    lines={2}
                    onPress={leaveTo(() => openItem(item))}
                />
            ))}
            <ListRow icon="add" title={t('newEvent')} onPress={leaveTo(addEvent)} />
            {onOpenDay && <ListRow icon="time-outline" title={t('showDay')} onPress={leaveTo(() => onOpenDay(day))} />}
        </Sheet>
    );
}

/** Lists all of a day's items, for when a view has no room for some, or draws them too small to press. */
export function showDayList(day, items, onOpenDay) {
    return present(DayList, {day, items: items.filter((item) => touches(item, day)), onOpenDay});
}
