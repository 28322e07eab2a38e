import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import RecipientKeyNotice from '@/components/keys/RecipientKeyNotice';
import {Button, confirm, Field, Icon, radius, space, Text, TOUCH, Touchable, useColors} from '@/components/ui';
import {continuesEncrypted} from '@/helpers/compose/draft';

/** The Encrypt and Password-protect switches, of which one at most is on, with what each needs or explains. */
export default function SecurityOptions({form, addresses, lacksKeys, onChanged}) {
    const {t} = useTranslation('compose');
    const [security, conversation] = useWatch({control: form.control, name: ['security', 'conversation']});

    async function toggle(wanted) {
        const next = wanted === security ? 'plain' : wanted;
        const exposes = next === 'plain' && continuesEncrypted(form.getValues());
        const question = {
            title: t('exposing.title'),
            message: t('exposing.message'),
            confirmLabel: t('exposing.confirm'),
            destructive: true,
        };
        if (exposes && !(await confirm(question))) return;
        form.setValue('security', next);
        await onChanged();
    }

    const note = (text) => (
        <Text variant="footnote" color="muted">
            {text}
        </Text>
    );
    return (
        <View style={styles.options}>
            <View style={styles.switches}>
                <PillSwitch
                    label={t('encrypt')}
                    icon="lock-closed"
                    on={security === 'encrypted'}
                    blocked={lacksKeys}
                    onPress={() => toggle('encrypted')}
                />
                <PillSwitch
                    label={t('protect')}
                    icon="key"
                    on={security === 'protected'}
                    onPress={() => toggle('protected')}
                />
            </View>
            {lacksKeys && (
                <View style={styles.notice}>
                    <RecipientKeyNotice addresses={addresses} />
                </View>
            )}
            {security === 'encrypted' && !lacksKeys && note(t('encryptNote'))}
            {security === 'protected' && conversation && (
                <>
                    {note(t('samePasswordNote', {hint: conversation.hint}))}
                    <Button
                        small
                        variant="plain"
                        title={t('otherPassword')}
                        onPress={() => form.setValue('conversation', null)}
                        style={styles.start}
                    />
                </>
            )}
            {security === 'protected' && !conversation && (
                <>
                    {/* So that no password manager takes it for that of the account. */}
                    <Field form={form} name="password" label={t('password')} secret autoComplete="one-time-code" />
                    <Field form={form} name="hint" label={t('hint')} autoComplete="off" />
                    {note(t('protectNote'))}
                </>
            )}
        </View>
    );
}

function PillSwitch({label, icon, on, blocked, onPress}) {
    const colors = useColors();
    const tone = blocked ? 'error' : 'success';
    const ground = colors[`${tone}Soft`];
    return (
        <Touchable role="switch" checked={on} label={label} onPress={onPress} style={styles.target}>
            <View
                style={[
                    styles.pill,
                    on ? {backgroundColor: ground, borderColor: colors[tone]} : {borderColor: colors.border},
                ]}
            >
                <Icon name={on ? icon : `${icon}-outline`} size={16} color={on ? tone : 'muted'} />
                <Text variant="callout" weight="medium" color={on ? tone : 'text'} style={styles.shrinks}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    options: {paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm},
    switches: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs},
    target: {minHeight: TOUCH, maxWidth: '100%', padding: space.xs, borderRadius: radius.pill},
    pill: {
        flexGrow: 1,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: radius.pill,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
    },
    notice: {borderRadius: radius.control, overflow: 'hidden'},
    start: {alignSelf: 'flex-start'},
    shrinks: {flexShrink: 1},
});
