import {openURL} from 'expo-linking';
import {useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {allows} from '@/common/workspaces/rights';
import {
    ColorPicker,
    CopyRow,
    ErrorState,
    Icon,
    ListRow,
    QueryState,
    Screen,
    Section,
    Select,
    SwitchRow,
} from '@/components/ui';
import {deviceZone} from '@/helpers/calendar/days';
import {zoneOptions} from '@/helpers/calendar/zoneNames';
import {isWritable, useCalendars} from '@/hooks/calendar/useCalendars';
import {useAccount} from '@/hooks/useAccount';
import {
    changeCalendar,
    deleteCalendar,
    exportEvents,
    importEvents,
    renameCalendar,
    setPublished,
} from './calendarActions';

function CalendarSettings({calendar}) {
    const {t} = useTranslation('calendar');
    const account = useAccount();
    const {name, color, timeZone, publicUrl, feedUrl, workspaceId} = calendar;
    const manages = allows(calendar.right, 'manage');
    const run = (action) => () => action(account, calendar);
    const change = (field) => (value) => changeCalendar(account, calendar, {[field]: value});

    return (
        <>
            <Section footer={manages ? t('settings.zoneHint') : t('settings.notManager')}>
                <ListRow
                    left={<Icon name="ellipse" color={color} />}
                    title={name}
                    subtitle={!isWritable(calendar) && t('readOnly')}
                    {...(manages && {
                        label: `${t('settings.rename')}: ${name}`,
                        mark: 'pencil-outline',
                        onPress: run(renameCalendar),
                    })}
                />
                {workspaceId && (
                    <ListRow icon="people-outline" title={t('settings.sharing')} href={`/workspaces/${workspaceId}`} />
                )}
                {manages && (
                    <Select
                        row
                        icon="globe-outline"
                        label={t('fields.timeZone')}
                        value={timeZone ?? 'UTC'}
                        options={zoneOptions(timeZone, deviceZone())}
                        onChange={change('timeZone')}
                    />
                )}
            </Section>
            {manages && (
                <Section padded>
                    <ColorPicker label={t('color')} value={color} onChange={change('color')} />
                </Section>
            )}
            {(manages || publicUrl) && (
                <Section title={t('settings.publishing')} footer={t('settings.publishHint')}>
                    {manages && (
                        <SwitchRow
                            icon="earth-outline"
                            title={t('settings.publish')}
                            value={Boolean(publicUrl)}
                            onChange={(on) => setPublished(account, calendar, on)}
                        />
                    )}
                    {publicUrl && <CopyRow title={t('settings.pageLink')} value={publicUrl} />}
                    {publicUrl && <CopyRow title={t('settings.feedLink')} value={feedUrl} />}
                    {publicUrl && (
                        <ListRow
                            icon="open-outline"
                            title={t('settings.openPage')}
                            onPress={() => openURL(publicUrl)}
                        />
                    )}
                </Section>
            )}
            <Section title={t('settings.files')} footer={isWritable(calendar) && t('settings.importHint')}>
                {isWritable(calendar) && (
                    <ListRow icon="download-outline" title={t('settings.import')} onPress={run(importEvents)} />
                )}
                <ListRow icon="share-outline" title={t('settings.export')} onPress={run(exportEvents)} />
            </Section>
            {manages && !calendar.personal && (
                <Section>
                    <ListRow
                        destructive
                        icon="trash-outline"
                        title={t('settings.delete')}
                        onPress={run(deleteCalendar)}
                    />
                </Section>
            )}
        </>
    );
}

export default function CalendarSettingsScreen() {
    const {t} = useTranslation('calendar');
    const {id} = useLocalSearchParams();
    const query = useCalendars();
    const calendar = query.data?.find((candidate) => candidate.id === id);
    return (
        <Screen scroll back="/calendar" title={t('settings.title')}>
            <QueryState query={query}>
                {() => (calendar ? <CalendarSettings calendar={calendar} /> : <ErrorState error="not_found" />)}
            </QueryState>
        </Screen>
    );
}
