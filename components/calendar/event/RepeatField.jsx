import {useTranslation} from 'react-i18next';
import {namedZone} from '@/common/calendar/zones';
import {present, Select} from '@/components/ui';
import {toChoices, usualRules} from '@/helpers/calendar/repeatChoices';
import {describeRepeat} from '@/helpers/calendar/wording';
import RepeatDialog from './RepeatDialog';

const CUSTOM = 'custom';

export default function RepeatField({value, onChange, start, timeZone, icon, error}) {
    const {t} = useTranslation('calendar');
    const zone = timeZone && namedZone(timeZone);
    // Other programs spell the usual rules in their own ways, so the words tell which are the same.
    const rules = new Map([null, ...usualRules(start), value].map((rule) => [describeRepeat(rule, start, zone), rule]));
    const options = [...rules, [t('custom'), CUSTOM]].map(([label, rule]) => ({label, value: rule}));

    async function choose(chosen) {
        const choices = toChoices(value ?? 'FREQ=WEEKLY', start, zone);
        const rule = chosen === CUSTOM ? await present(RepeatDialog, {choices, start}) : chosen;
        if (rule !== undefined) onChange(rule);
    }

    return <Select row label={t('fields.repeat')} onChange={choose} {...{value, options, icon, error}} />;
}
