import {useTranslation} from 'react-i18next';
import {labelFields} from '@/common/labels';
import {PALETTE} from '@/common/palette';
import {Button, ColorPicker, confirm, Field, FormDialog} from '@/components/ui';
import {useLabelActions, useLabels} from '@/hooks/labels/useLabels';
import {useSubmit, useZodForm} from '@/hooks/useForm';

/** Renames, recolours or deletes `label`; without one it creates a label for the owner of `resource`. */
export default function LabelEditor({visible = true, ...props}) {
    return visible ? <Editor {...props} /> : null;
}

function Editor({scope, resource, label, onSaved, onClose}) {
    const {t} = useTranslation();
    const actions = useLabelActions();
    const siblings = useLabels(scope, resource?.workspaceId ?? null);
    const form = useZodForm(labelFields, label ?? {name: '', color: PALETTE[siblings.length % PALETTE.length]});

    async function save(fields) {
        const resourceId = resource?.workspaceId ? resource.id : undefined;
        const saved = await (label ? actions.update(label.id, fields) : actions.create({...fields, scope, resourceId}));
        onClose();
        onSaved?.(saved);
    }
    const submit = useSubmit(form, save, {label_exists: 'name'});

    async function remove() {
        const question = {title: t('label.deleteTitle', {name: label.name}), message: t('label.deleteMessage')};
        if (!(await confirm({...question, confirmLabel: t('delete'), destructive: true}))) return;
        await actions.remove(label.id);
        onClose();
    }

    return (
        <FormDialog
            form={form}
            title={label ? t('label.edit') : t('label.new')}
            confirmLabel={label ? t('save') : t('create')}
            onSubmit={submit}
            onClose={onClose}
        >
            <Field form={form} name="name" label={t('name')} autoFocus onSubmitEditing={submit} />
            <Field form={form} name="color" as={ColorPicker} label={t('color')} />
            {label && (
                <Button variant="plain" destructive icon="trash-outline" title={t('label.delete')} onPress={remove} />
            )}
        </FormDialog>
    );
}
