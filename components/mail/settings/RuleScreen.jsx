import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RULE_FIELDS, RULE_TESTS, ruleFields} from '@/common/mail/ruleSchemas';
import FieldLine from '@/components/forms/FieldLine';
import {LabelChips, LabelPicker} from '@/components/labels';
import {Banner, Button, Field, ListRow, Section, SegmentedControl, Select, SwitchRow, VERBATIM} from '@/components/ui';
import {filingFolders} from '@/helpers/mail/folders';
import {useFolders} from '@/hooks/mail/useMailboxes';
import {useMailboxActions} from '@/hooks/mail/useMailboxSettings';
import {useZodForm} from '@/hooks/useForm';
import {folderPath} from '../wording';
import SettingForm from './SettingForm';
import WithMailbox from './WithMailbox';

const NEW_CONDITION = {field: 'sender', test: 'contains', value: ''};
const NEW_RULE = {
    name: '',
    enabled: true,
    match: 'all',
    conditions: [NEW_CONDITION],
    actions: {folderId: null, labelIds: [], markRead: false, trash: false},
};

export default function RuleScreen() {
    const {t} = useTranslation('rules');
    const {rule: ruleId} = useLocalSearchParams();
    return (
        <WithMailbox title={t(ruleId ? 'editing' : 'new')} setting="rules">
            {(mailbox, {items}) => <RuleForm mailbox={mailbox} rule={items.find(({id}) => id === ruleId)} />}
        </WithMailbox>
    );
}

function RuleForm({mailbox, rule}) {
    const {t} = useTranslation('rules');
    const {saveRule} = useMailboxActions(mailbox);
    const form = useZodForm(ruleFields, rule ?? NEW_RULE);
    const {fields: conditions, append, remove} = useFieldArray({control: form.control, name: 'conditions'});
    const options = (group, values) => values.map((value) => ({value, label: t(`${group}.${value}`)}));
    const hasSeveral = conditions.length > 1;

    return (
        <SettingForm
            form={form}
            title={t(rule ? 'editing' : 'new')}
            back={`/settings/mailbox/${mailbox.id}/rules`}
            onSave={(fields) => saveRule({...fields, id: rule?.id})}
        >
            {hasSeveral && (
                <Field
                    form={form}
                    name="match"
                    as={SegmentedControl}
                    label={t('match.title')}
                    options={options('match', ['all', 'any'])}
                />
            )}
            {conditions.map(({id}, index) => (
                <Section
                    key={id}
                    padded
                    title={hasSeveral ? t('condition', {number: index + 1}) : t('when')}
                    action={hasSeveral && {label: t('remove'), onPress: () => remove(index)}}
                >
                    <FieldLine widths={[120, 120]}>
                        <Field
                            form={form}
                            name={`conditions.${index}.field`}
                            as={Select}
                            label={t('field')}
                            options={options('fields', RULE_FIELDS)}
                        />
                        <Field
                            form={form}
                            name={`conditions.${index}.test`}
                            as={Select}
                            label={t('test')}
                            options={options('tests', RULE_TESTS)}
                        />
                    </FieldLine>
                    <Field form={form} name={`conditions.${index}.value`} label={t('value')} {...VERBATIM} />
                </Section>
            ))}
            <Button variant="tinted" icon="add" title={t('addCondition')} onPress={() => append(NEW_CONDITION)} />
            <Field form={form} name="actions" as={Effects} mailbox={mailbox} />
            <Field form={form} name="name" label={t('name')} hint={t('nameHint')} />
        </SettingForm>
    );
}

function Effects({mailbox, value, onChange, error}) {
    const {t} = useTranslation('rules');
    const [labelling, setLabelling] = useState(false);
    const {labelIds} = value;
    const set = (fields) => onChange({...value, ...fields});
    const places = filingFolders(useFolders(mailbox.id)).map((folder) => ({
        value: folder.system === 'trash' ? 'trash' : folder.id,
        label: folderPath(folder),
    }));

    return (
        <>
            <Section title={t('then')}>
                <Select
                    row
                    icon="folder-outline"
                    label={t('mail:moveTo')}
                    value={value.trash ? 'trash' : value.folderId}
                    options={[{value: null, label: t('stay')}, ...places]}
                    onChange={(place) => set({trash: place === 'trash', folderId: place === 'trash' ? null : place})}
                />
                <ListRow
                    icon="pricetag-outline"
                    title={t('addLabels')}
                    value={<LabelChips scope="mail" labelIds={labelIds} most={2} />}
                    chevron
                    onPress={() => setLabelling(true)}
                />
                <SwitchRow
                    icon="mail-open-outline"
                    title={t('mail:markRead')}
                    value={value.markRead}
                    onChange={(markRead) => set({markRead})}
                />
            </Section>
            {Boolean(error) && <Banner rounded tone="error" message={error} />}
            <LabelPicker
                visible={labelling}
                scope="mail"
                resource={mailbox}
                selectedIds={labelIds}
                onToggle={(id, on) =>
                    set({labelIds: on ? [...labelIds, id] : labelIds.filter((other) => other !== id)})
                }
                onClose={() => setLabelling(false)}
            />
        </>
    );
}
