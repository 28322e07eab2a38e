import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Dialog, Icon, present, space, Text, TOUCH, Touchable, useColors} from '@/components/ui';
import Fingerprint from './Fingerprint';
import {showKey} from './showKey';

const LOCKS = {
    'end-to-end': {icon: 'lock-closed', color: 'success'},
    password: {icon: 'key', color: 'success'},
    stored: {icon: 'lock-closed-outline', color: 'muted'},
};
const WARNINGS = {bad: 'error', changed: 'warning', partial: 'warning', outdated: 'warning', otherAddress: 'warning'};
const MARKS = {
    verified: {icon: 'checkmark-circle', color: 'success'},
    unknown: {icon: 'help-circle-outline', color: 'muted'},
    none: {icon: 'remove-circle-outline', color: 'muted'},
};

/** What protects a message. A signature that needs the reader's attention gets a banner of its own. */
export default function SecurityStrip({encryption, signature, address}) {
    const {t} = useTranslation('keys');
    const colors = useColors();
    const status = signature?.status ?? (encryption === 'end-to-end' ? 'none' : null);
    const facts = [
        encryption && {topic: `encryption.${encryption}`, ...LOCKS[encryption]},
        MARKS[status] && {topic: `signature.${status}`, ...MARKS[status]},
    ].filter(Boolean);
    const explain = () => present(Explanation, {facts, address, fingerprint: signature?.fingerprint});

    return (
        <>
            {facts.length > 0 && (
                <Touchable onPress={explain} style={[styles.strip, {backgroundColor: colors.fill}]}>
                    {facts.map(({topic, icon, color}) => (
                        <View key={topic} style={styles.fact}>
                            <Icon name={icon} size={15} color={color} />
                            <Text variant="footnote" weight="medium" style={styles.words}>
                                {t(`${topic}.title`)}
                            </Text>
                        </View>
                    ))}
                </Touchable>
            )}
            {WARNINGS[status] && (
                <Banner
                    tone={WARNINGS[status]}
                    title={t(`signature.${status}.title`)}
                    message={t(`signature.${status}.message`, {address})}
                    action={
                        ['changed', 'otherAddress'].includes(status) && {
                            label: t('showKey'),
                            onPress: () => showKey(address),
                        }
                    }
                />
            )}
        </>
    );
}

function Explanation({facts, address, fingerprint, onDone}) {
    const {t} = useTranslation('keys');
    return (
        <Dialog title={t('security')} onClose={onDone} actions={[{label: t('ok'), onPress: onDone, primary: true}]}>
            {facts.map(({topic}) => (
                <View key={topic}>
                    <Text weight="semibold">{t(`${topic}.title`)}</Text>
                    <Text variant="callout" color="muted">
                        {t(`${topic}.message`, {address})}
                    </Text>
                </View>
            ))}
            {Boolean(fingerprint) && <Fingerprint label={t('signature.fingerprint')} value={fingerprint} />}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    strip: {
        minHeight: TOUCH,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        columnGap: space.lg,
        rowGap: space.xs,
    },
    fact: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
    words: {flexShrink: 1},
});
