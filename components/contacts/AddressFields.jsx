import {Fragment} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PLACE_TYPES} from '@/common/contacts/schemas';
import FieldLine from '@/components/forms/FieldLine';
import {Button, Field, Select, space} from '@/components/ui';
import FieldGroup from './FieldGroup';

const HALVES = [120, 120];
const BLANK = {type: 'home', street: '', city: '', region: '', postalCode: '', country: ''};

export default function AddressFields({form}) {
    const {t} = useTranslation('contacts');
    const {fields, append, remove} = useFieldArray({control: form.control, name: 'addresses'});
    const options = PLACE_TYPES.map((value) => ({value, label: t(`types.${value}`)}));

    return (
        <FieldGroup title={t('fields.addresses')} addLabel={t('adding.addresses')} onAdd={() => append(BLANK)}>
            {fields.map(({id}, at) => {
                const part = (name) => ({form, name: `addresses.${at}.${name}`, label: t(`fields.${name}`)});
                return (
                    <Fragment key={id}>
                        <Field {...part('street')} multiline autoCapitalize="words" inputStyle={styles.street} />
                        <FieldLine widths={HALVES}>
                            <Field {...part('postalCode')} autoCapitalize="characters" />
                            <Field {...part('city')} autoCapitalize="words" />
                        </FieldLine>
                        <FieldLine widths={HALVES}>
                            <Field {...part('region')} autoCapitalize="words" />
                            <Field {...part('country')} autoCapitalize="words" />
                        </FieldLine>
                        <Field {...part('type')} as={Select} options={options} />
                        <Button
                            small
                            destructive
                            variant="plain"
                            icon="remove-circle-outline"
                            title={t('removeAddress')}
                            onPress={() => remove(at)}
                            style={styles.remove}
                        />
                    </Fragment>
                );
            })}
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    street: {minHeight: 68},
    remove: {alignSelf: 'flex-start', paddingHorizontal: space.xs},
});
