import {StyleSheet, View} from 'react-native';
import Logo from '@/components/shell/Logo';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {space} from '@/components/ui/theme';

/** The frame of the screens that come before an account. */
export default function AuthScreen({title, pageTitle = title, message, back = true, children}) {
    return (
        <Screen scroll back={back} pageTitle={pageTitle} contentStyle={styles.content}>
            <View style={styles.welcome}>
                <Logo size={68} />
                <Text heading={1} variant="largeTitle" center maxFontSizeMultiplier={1.5} style={styles.title}>
                    {title}
                </Text>
                <Text color="muted" center style={styles.message}>
                    {message}
                </Text>
            </View>
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {maxWidth: 420, paddingTop: 0, paddingBottom: 64, justifyContent: 'center'},
    welcome: {alignItems: 'center', gap: space.xs, marginBottom: space.md},
    title: {alignSelf: 'stretch', marginTop: space.md},
    message: {alignSelf: 'stretch'},
});
