import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LabelChips, LabelPicker} from '@/components/labels';
import FieldGroup from './FieldGroup';

export default function LabelsField({value, onChange, book}) {
    const {t} = useTranslation('contacts');
    const [picking, setPicking] = useState(false);
    return (
        <FieldGroup title={t('labels')} addLabel={t('adding.labels')} onAdd={() => setPicking(true)}>
            <LabelChips scope="contact" labelIds={value} />
            <LabelPicker
                visible={picking}
                scope="contact"
                resource={book}
                selectedIds={value}
                onToggle={(labelId, on) => onChange(on ? [...value, labelId] : value.filter((id) => id !== labelId))}
                onClose={() => setPicking(false)}
            />
        </FieldGroup>
    );
}
