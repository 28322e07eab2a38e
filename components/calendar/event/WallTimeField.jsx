import {DateTimeField} from '@/components/ui';
import {dateAt, wallOf} from '@/helpers/calendar/days';

/** The kit's picker, for a wall time in any zone. */
export default function WallTimeField({value, onChange, ...props}) {
    return <DateTimeField {...props} value={dateAt(value)} onChange={(date) => onChange(wallOf(date))} />;
}
