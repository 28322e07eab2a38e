import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from './Button';
import {KeyboardAvoidingView} from './keyboard';
import {Overlay} from './Overlay';
import {Text} from './Text';
import {FLOATING_SHADOW, radius, space, useColors} from './theme';

/** `actions` are `{label, onPress, primary, destructive, disabled, loading}`, with the main one last. */
export function Dialog({visible = true, title, message, onClose, actions = [], children}) {
    const colors = useColors();
    if (!visible) return null;
    const buttons = actions.filter(Boolean);

    return (
        <Overlay label={title} onClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={styles.through}>
                <SafeAreaView style={[styles.through, styles.centre]}>
                    <View style={[styles.dialog, {backgroundColor: colors.raised}]}>
                        <ScrollView
                            contentContainerStyle={styles.content}
                            keyboardShouldPersistTaps="handled"
                            alwaysBounceVertical={false}
                        >
                            <View style={styles.texts}>
                                <Text heading variant="headline" center style={styles.title}>
                                    {title}
                                </Text>
                                {Boolean(message) && (
                                    <Text variant="callout" color="muted" center>
                                        {message}
                                    </Text>
                                )}
                            </View>
                            {children}
                        </ScrollView>
                        {buttons.length > 0 && (
                            <View style={styles.actions}>
                                {buttons.map(({label, primary, ...button}) => (
                                    <Button
                                        key={label}
                                        title={label}
                                        variant={primary ? 'filled' : 'tinted'}
                                        style={styles.action}
                                        {...button}
                                    />
                                ))}
                            </View>
                        )}
                    </View>
                </SafeAreaView>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    through: {flex: 1, pointerEvents: 'box-none'},
    centre: {padding: space.lg, alignItems: 'center', justifyContent: 'center'},
    dialog: {width: '100%', maxWidth: 380, flexShrink: 1, borderRadius: radius.dialog, boxShadow: FLOATING_SHADOW},
    content: {padding: 20, paddingTop: space.xl, paddingBottom: space.sm, gap: space.lg},
    texts: {gap: 6},
    title: {fontSize: 17.5},
    actions: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, padding: 20, paddingTop: space.md},
    action: {flexGrow: 1, flexShrink: 1, minWidth: '45%'},
});
