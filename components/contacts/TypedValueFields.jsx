import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PHONE_TYPES, PLACE_TYPES} from '@/common/contacts/schemas';
import FieldLine from '@/components/forms/FieldLine';
import {Field, IconButton, Select, VERBATIM} from '@/components/ui';
import FieldGroup from './FieldGroup';

const KINDS = {
    emails: {types: PLACE_TYPES, inputMode: 'email'},
    phones: {types: PHONE_TYPES, inputMode: 'tel'},
};

/** The editor's `emails` or `phones`, each with its type. */
export default function TypedValueFields({form, name}) {
    const {t} = useTranslation('contacts');
    const {fields, append, remove} = useFieldArray({control: form.control, name});
    const {types, inputMode} = KINDS[name];
    const options = types.map((value) => ({value, label: t(`types.${value}`)}));

    return (
        <FieldGroup
            title={t(`fields.${name}`)}
            addLabel={t(`adding.${name}`)}
            onAdd={() => append({value: '', type: types[0]})}
        >
            {fields.map(({id}, at) => {
                const label = `${t(`one.${name}`)} ${at > 0 ? at + 1 : ''}`.trim();
                return (
                    <FieldLine widths={[220, 104]} key={id}>
                        <Field
                            form={form}
                            name={`${name}.${at}.value`}
                            label={label}
                            inputMode={inputMode}
                            {...VERBATIM}
                            right={
                                <IconButton
                                    icon="close"
                                    size={18}
                                    color="muted"
                                    label={t('removeNamed', {name: label})}
                                    onPress={() => remove(at)}
                                />
                            }
                        />
                        <Field
                            form={form}
                            name={`${name}.${at}.type`}
                            as={Select}
                            label={t('fields.type')}
                            options={options}
                        />
                    </FieldLine>
                );
            })}
        </FieldGroup>
    );
}
