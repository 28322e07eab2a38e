import {StyleSheet} from 'react-native';
import {space, Text} from '@/components/ui';

/** What a screen is for, above its first section. */
export default function About({children}) {
    return (
        <Text variant="callout" color="muted" style={styles.about}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    about: {paddingHorizontal: space.lg},
});
