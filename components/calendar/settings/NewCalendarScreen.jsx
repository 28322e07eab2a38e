import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {newCalendar} from '@/common/calendar/schemas';
import {PALETTE} from '@/common/palette';
import {ColorPicker, Field, FormError, goBack, Screen, Select} from '@/components/ui';
import {deviceZone} from '@/helpers/calendar/days';
import {refreshCalendars} from '@/helpers/calendar/queries';
import {workspacesQuery} from '@/helpers/workspaces/queries';
import {useCalendars} from '@/hooks/calendar/useCalendars';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {useLeaveGuard} from '@/components/forms/useLeaveGuard';

export default function NewCalendarScreen() {
    const {t} = useTranslation('calendar');
    const account = useAccount();
    const usedColors = useCalendars().data?.map(({color}) => color) ?? [];
    const workspaces = useQuery(workspacesQuery(account)).data?.filter(({joined}) => joined) ?? [];
    const color = PALETTE.find((candidate) => !usedColors.includes(candidate)) ?? PALETTE[0];
    const form = useZodForm(newCalendar, {name: '', color, timeZone: deviceZone(), workspaceId: null});
    const leave = useLeaveGuard(form.formState.isDirty);

    const create = useSubmit(form, async (fields) => {
        await account.api.post('/calendars', fields);
        await refreshCalendars(account);
        leave(() => goBack('/calendar'));
    });
    const owners = [
        {value: null, label: t('settings.onlyMe')},
        ...workspaces.map(({id, name}) => ({value: id, label: name})),
    ];

    return (
        <Screen
            scroll
            back="/calendar"
            title={t('newCalendar')}
            actions={[{label: t('create'), primary: true, onPress: create}]}
        >
            <FormError form={form} />
            <Field form={form} name="name" label={t('name')} autoFocus onSubmitEditing={create} />
            <Field form={form} name="color" as={ColorPicker} label={t('color')} />
            {workspaces.length > 0 && (
                <Field
                    form={form}
                    name="workspaceId"
                    as={Select}
                    label={t('settings.owner')}
                    hint={t('settings.ownerHint')}
                    options={owners}
                />
            )}
        </Screen>
    );
}
