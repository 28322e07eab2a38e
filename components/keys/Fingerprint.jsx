import {View} from 'react-native';
import {Text} from '@/components/ui';

const inFours = (digits) => digits.match(/.{1,4}/g).join(' ');

/** The last 16 digits, by which other programs name a key. */
export const shortFingerprint = (fingerprint) => inFours(fingerprint.slice(-16));

/** In two lines of groups, for reading aloud. */
export default function Fingerprint({value, label, center}) {
    const half = value.length / 2;
    return (
        <View>
            {Boolean(label) && (
                <Text variant="footnote" color="muted" center={center}>
                    {label}
                </Text>
            )}
            <Text selectable variant="mono" center={center}>
                {`${inFours(value.slice(0, half))}\n${inFours(value.slice(half))}`}
            </Text>
        </View>
    );
}
