import {StyleSheet, View} from 'react-native';
import {Button, SectionTitle, space} from '@/components/ui';

/** Fields of the editor that belong together, and the button that adds another. */
export default function FieldGroup({title, addLabel, onAdd, children}) {
    return (
        <View style={styles.group}>
            <SectionTitle style={styles.title}>{title}</SectionTitle>
            {children}
            {onAdd && (
                <Button
                    small
                    variant="plain"
                    icon="add-circle-outline"
                    title={addLabel}
                    onPress={onAdd}
                    style={styles.add}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    group: {gap: space.sm},
    title: {paddingHorizontal: 0, paddingTop: space.sm},
    add: {alignSelf: 'flex-start', paddingHorizontal: space.xs},
});
