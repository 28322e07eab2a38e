import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {errorText} from '@/helpers/errorText';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {space, useColors} from './theme';

export function EmptyState({icon, title, message, action, style}) {
    return (
        <View style={[styles.centre, style]}>
            {icon && <Icon name={icon} size={48} color="faint" style={styles.icon} />}
            <Text variant="headline" center style={styles.title}>
                {title}
            </Text>
            {Boolean(message) && (
                <Text variant="callout" color="muted" center style={styles.message}>
                    {message}
                </Text>
            )}
            {action && <Button variant="tinted" title={action.label} onPress={action.onPress} style={styles.action} />}
        </View>
    );
}

export function Loading({label, style}) {
    const {t} = useTranslation();
    return (
        <View style={[styles.centre, style]}>
            <ActivityIndicator aria-label={label ?? t('loading')} color={useColors().faint} />
            {Boolean(label) && (
                <Text variant="callout" color="muted" center>
                    {label}
                </Text>
            )}
        </View>
    );
}

export function ErrorState({error, onRetry}) {
    const {t} = useTranslation();
    const offline = error?.code === 'offline';
    return (
        <ScrollView contentContainerStyle={styles.grows}>
            <EmptyState
                icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
                title={offline ? t('notOnDevice') : t('notLoaded')}
                message={errorText(error)}
                action={onRetry && {label: t('retry'), onPress: onRetry}}
            />
        </ScrollView>
    );
}

/** Draws `children(data)` whenever there is data, however old; otherwise a spinner or the error. */
export function QueryState({query, loadingLabel, children}) {
    if (query.data !== undefined) return children(query.data);
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading label={loadingLabel} />;
}

const styles = StyleSheet.create({
    grows: {flexGrow: 1},
    centre: {flexGrow: 1, padding: space.xxl, gap: 6, alignItems: 'center', justifyContent: 'center'},
    icon: {marginBottom: 6},
    title: {fontSize: 18, lineHeight: 24, maxWidth: '100%'},
    message: {width: '100%', maxWidth: 340},
    action: {marginTop: space.md, minWidth: 120},
});
