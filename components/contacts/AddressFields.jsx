import {Fragment} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PLACE_TYPES} from '@/common/contacts/schemas';
import {Button, Field, Select, space} from '@/components/ui';
import FieldGroup, {FieldLine} from './FieldGroup';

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
                        <FieldLine>
                            <Field {...part('postalCode')} autoCapitalize="characters" style={styles.half} />
                            <Field {...part('city')} autoCapitalize="words" style={styles.half} />
                            <Field {...part('region')} autoCapitalize="words" style={styles.half} />
                            <Field {...part('country')} autoCapitalize="words" style={styles.half} />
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
    half: {flexGrow: 1, flexBasis: '40%'},
    remove: {alignSelf: 'flex-start', paddingHorizontal: space.xs},
});
