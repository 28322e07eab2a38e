import {StyleSheet, View} from 'react-native';
import {Chip, space} from '@/components/ui';
import {useLabels} from '@/hooks/labels/useLabels';

/** An item's labels. Those past `most` are counted, not named. */
export default function LabelChips({labelIds, ...props}) {
    return labelIds?.length > 0 ? <Chips labelIds={labelIds} {...props} /> : null;
}

function Chips({scope, labelIds, most = Infinity, style}) {
    const labels = useLabels(scope).filter(({id}) => labelIds.includes(id));
    if (labels.length === 0) return null;

    return (
        <View style={[styles.chips, style]}>
            {labels.slice(0, most).map(({id, name, color}) => (
                <Chip key={id} label={name} color={color} />
            ))}
            {labels.length > most && <Chip label={`+${labels.length - most}`} />}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
