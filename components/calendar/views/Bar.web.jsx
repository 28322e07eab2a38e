// A month has some two hundred of these. As plain elements they halve the script time of turning it.
import {useState} from 'react';

export default function Bar({label, onPress, box, type, title, aside, colors}) {
    const [wash, setWash] = useState(null);
    return (
        <button
            type="button"
            aria-label={label}
            title={label}
            onClick={onPress}
            onPointerEnter={() => setWash(colors.hover)}
            onPointerDown={() => setWash(colors.pressed)}
            onPointerUp={() => setWash(null)}
            onPointerLeave={() => setWash(null)}
            style={{
                ...BAR,
                ...box,
                ...type,
                lineHeight: 'normal',
                backgroundImage: wash && `linear-gradient(${wash}, ${wash})`,
            }}
        >
            <span dir="auto" style={TITLE}>
                {title}
            </span>
            {aside && ` ${aside}`}
        </button>
    );
}

const BAR = {
    display: 'flex',
    alignItems: 'center',
    paddingBlock: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    whiteSpace: 'nowrap',
    cursor: 'pointer',
    contain: 'strict',
};
const TITLE = {flex: 1, overflow: 'hidden', textOverflow: 'ellipsis', textAlign: 'left'};
