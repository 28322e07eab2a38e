import {useState} from 'react';
import {Icon, radius, TOUCH, useColors} from '@/components/ui';
import {reportFailure} from '@/helpers/notices';

/** An IconButton as one plain element. The kit's own are the costliest part of a row. */
export default function RowButton({icon, label, size, color = 'primary', onPress}) {
    const [wash, setWash] = useState(null);
    return (
        <button
            type="button"
            aria-label={label}
            title={wash ? label : undefined}
            onClick={(event) => reportFailure(() => onPress(event))}
            onPointerEnter={() => setWash('hover')}
            onPointerDown={() => setWash('pressed')}
            onPointerUp={() => setWash('hover')}
            onPointerLeave={() => setWash(null)}
            style={{...BUTTON, backgroundColor: useColors()[wash] ?? 'transparent'}}
        >
            <Icon name={icon} size={size} color={color} />
        </button>
    );
}

const BUTTON = {width: TOUCH, height: TOUCH, padding: 0, border: 0, borderRadius: radius.pill, cursor: 'pointer'};
