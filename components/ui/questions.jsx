import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {Dialog} from './Dialog';
import {Field, FormDialog} from './Form';
import {ListRow} from './ListRow';
import {Menu} from './Menu';
import {present} from './Presenter';

/** @returns {Promise<boolean>} whether the user agreed to `{title, message, confirmLabel, cancelLabel, destructive}` */
export const confirm = async (question) => Boolean(await present(Confirmation, question));

/**
 * Asks for one line of text. The dialog stays open, with the reason, if `schema` or `onSubmit(text)` refuses it.
 * @returns {Promise<string | null>} null if the user cancelled
 */
export const prompt = async (question) => (await present(Prompt, question)) ?? null;

export const inform = (notice) => present(Information, notice);

/** Offers `actions`, each `{icon, label, onPress, destructive, selected, disabled}`. */
export function showActions(menu) {
    present(Actions, menu);
}

function Confirmation({title, message, confirmLabel, cancelLabel, destructive, onDone}) {
    const {t} = useTranslation();
    const actions = [
        {label: cancelLabel ?? t('cancel'), onPress: () => onDone(false)},
        {label: confirmLabel ?? t('ok'), onPress: () => onDone(true), primary: true, destructive},
    ];
    return <Dialog title={title} message={message} onClose={onDone} actions={actions} />;
}

function Information({title, message, onDone}) {
    const {t} = useTranslation();
    const actions = [{label: t('ok'), onPress: onDone, primary: true}];
    return <Dialog title={title} message={message} onClose={onDone} actions={actions} />;
}

function Prompt({title, message, initialValue = '', confirmLabel, destructive, schema, onSubmit, onDone, ...field}) {
    const anyText = (field.secret ? z.string() : z.string().trim()).min(1, 'text_missing');
    const form = useZodForm(z.object({text: schema ?? anyText}), {text: initialValue});
    const submit = useSubmit(form, async ({text}) => {
        await onSubmit?.(text);
        onDone(text);
    });

    return (
        <FormDialog {...{form, title, message, confirmLabel, destructive}} onSubmit={submit} onClose={onDone}>
            <Field
                form={form}
                name="text"
                label={title}
                autoFocus
                selectTextOnFocus
                onSubmitEditing={submit}
                {...field}
            />
        </FormDialog>
    );
}

function Actions({title, actions, onDone}) {
    return (
        <Menu title={title} onClose={onDone}>
            {actions.filter(Boolean).map(({label, selected, onPress, ...row}, index) => (
                <ListRow
                    {...row}
                    key={index}
                    title={label}
                    selected={selected}
                    mark={selected && 'checkmark'}
                    onPress={() => {
                        onDone();
                        return onPress();
                    }}
                />
            ))}
        </Menu>
    );
}
