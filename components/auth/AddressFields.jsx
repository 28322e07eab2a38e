import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {localPartFault, normalizeAddress} from '@/common/addresses';
import {Field} from '@/components/ui/Form';
import {Icon} from '@/components/ui/Icon';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {space, useColors} from '@/components/ui/theme';
import {errorText} from '@/helpers/errorText';
import {useAvailability} from '@/hooks/useService';
import {EMAIL} from './fields';

/** What stands in a form's `local` and `domain`, and whether that address can be had. */
export function useNewAddress(form) {
    const [typed, domain] = useWatch({control: form.control, name: ['local', 'domain']});
    const local = normalizeAddress(typed);
    return {local, address: `${local}@${domain}`, availability: useAvailability(local, domain)};
}

/** The local part and domain of a new address. `choice` is what useNewAddress returns. */
export default function AddressFields({form, domains, choice: {local, address, availability}, ...field}) {
    const {t} = useTranslation('auth');
    const colors = useColors();
    // While typing, only a fault that more letters cannot mend is pointed out.
    const fault = localPartFault(local) && localPartFault(`${local}aaa`);
    const error = availability === 'taken' ? 'address_taken' : fault;

    function takeWholeAddress(typed) {
        const [before, after] = normalizeAddress(typed).split('@');
        const candidates = domains.filter((domain) => domain.startsWith(after));
        if (candidates.length !== 1 || candidates[0] !== after) return;
        form.setValue('local', before, {shouldValidate: true});
        form.setValue('domain', after);
    }

    return (
        <View style={styles.fields}>
            <Field
                form={form}
                name="local"
                label={t('address')}
                hint={availability === 'free' ? t('available', {address}) : t('addressRules')}
                error={error && errorText(error)}
                onChange={takeWholeAddress}
                right={
                    <View style={styles.status}>
                        {availability === 'checking' && <ActivityIndicator aria-hidden color={colors.faint} />}
                        {availability === 'free' && <Icon name="checkmark-circle" color="success" />}
                    </View>
                }
                {...EMAIL}
                {...field}
            />
            <Field
                form={form}
                name="domain"
                as={SegmentedControl}
                label={t('domain')}
                options={domains.map((domain) => ({value: domain, label: `@${domain}`}))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fields: {gap: space.sm},
    status: {paddingRight: space.md},
});
