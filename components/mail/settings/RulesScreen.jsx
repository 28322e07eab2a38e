import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {confirm, EmptyState, IconButton, ListRow, Screen, Section, showActions} from '@/components/ui';
import {findFolder} from '@/helpers/mail/folders';
import {useLabels} from '@/hooks/labels/useLabels';
import {useFolders} from '@/hooks/mail/useMailboxes';
import {useMailboxActions} from '@/hooks/mail/useMailboxSettings';
import {folderName} from '../wording';
import WithMailbox from './WithMailbox';

export default function RulesScreen() {
    const {t} = useTranslation('rules');
    return (
        <WithMailbox title={t('title')} setting="rules">
            {(mailbox, {items}) => <Rules mailbox={mailbox} rules={items} />}
        </WithMailbox>
    );
}

function Rules({mailbox, rules}) {
    const {t} = useTranslation('rules');
    const path = `/settings/mailbox/${mailbox.id}`;
    const add = {icon: 'add', label: t('new'), onPress: () => router.push(`${path}/rule`)};
    return (
        <Screen scroll title={t('title')} back={path} actions={[rules.length > 0 && add]}>
            {rules.length === 0 ? (
                <EmptyState icon="funnel-outline" title={t('none')} message={t('noneHint')} action={add} />
            ) : (
                <Section footer={t('hint')}>
                    {rules.map((rule) => (
                        <RuleRow key={rule.id} mailbox={mailbox} rule={rule} rules={rules} />
                    ))}
                </Section>
            )}
        </Screen>
    );
}

function RuleRow({mailbox, rule, rules}) {
    const {t} = useTranslation('rules');
    const {saveRule, removeRule, orderRules} = useMailboxActions(mailbox);
    const {actions: does} = rule;
    const folder = findFolder(useFolders(mailbox.id), does.trash ? 'trash' : does.folderId);
    const labels = useLabels('mail').filter(({id}) => does.labelIds.includes(id));

    const conditions = rule.conditions
        .map(({field, test, value}) =>
            t('summary.condition', {field: t(`fields.${field}`), test: t(`tests.${test}`), value}),
        )
        .join(` ${t(`summary.${rule.match}`)} `);
    const effects = [
        folder && t('summary.move', {name: folderName(folder)}),
        ...labels.map(({name}) => t('summary.label', {name})),
        does.markRead && t('mail:markRead'),
    ];
    const title = rule.name || conditions;

    const position = rules.indexOf(rule);
    function moveTo(index) {
        const ids = rules.filter((other) => other !== rule).map(({id}) => id);
        return orderRules([...ids.slice(0, index), rule.id, ...ids.slice(index)]);
    }
    async function remove() {
        if (await confirm({title: t('deleteTitle'), message: title, confirmLabel: t('delete'), destructive: true}))
            await removeRule(rule.id);
    }
    const menu = [
        {
            icon: 'power-outline',
            label: t(rule.enabled ? 'turnOff' : 'turnOn'),
            onPress: () => saveRule({...rule, enabled: !rule.enabled}),
        },
        position > 0 && {icon: 'arrow-up-outline', label: t('earlier'), onPress: () => moveTo(position - 1)},
        position < rules.length - 1 && {
            icon: 'arrow-down-outline',
            label: t('later'),
            onPress: () => moveTo(position + 1),
        },
        {icon: 'trash-outline', label: t('delete'), destructive: true, onPress: remove},
    ];

    return (
        <ListRow
            title={title}
            subtitle={[rule.name && conditions, effects.filter(Boolean).join(' · ')].filter(Boolean).join('\n')}
            value={rule.enabled ? undefined : t('off')}
            onPress={() => router.push(`/settings/mailbox/${mailbox.id}/rule?rule=${rule.id}`)}
            right={
                <IconButton
                    icon="ellipsis-horizontal"
                    size={19}
                    color="muted"
                    label={t('actionsFor', {name: title})}
                    onPress={() => showActions({title, actions: menu})}
                />
            }
        />
    );
}
