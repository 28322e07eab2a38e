import {Icon, ListRow, present, Sheet} from '@/components/ui';
import {touches} from '@/helpers/calendar/agenda';
import {describeSpan, formatDay, titleOf} from '@/helpers/calendar/wording';
import {openItem} from './itemLook';

function DayList({day, items, onDone}) {
    function open(item) {
        onDone();
        openItem(item);
    }
    return (
        <Sheet title={formatDay(day)} onClose={onDone}>
            {items.map((item, place) => (
                <ListRow
                    key={place}
                    left={<Icon name="ellipse" size={12} color={item.color} />}
                    title={titleOf(item.event)}
                    subtitle={[describeSpan(item, item.event.allDay)[1], item.event.location]
                        .filter(Boolean)
                        .join(' · ')}
                    lines={1}
                    onPress={() => open(item)}
                />
            ))}
        </Sheet>
    );
}

/** Lists all of a day's items, for when a view has no room for some. */
export const showDayList = (day, items) => present(DayList, {day, items: items.filter((item) => touches(item, day))});
