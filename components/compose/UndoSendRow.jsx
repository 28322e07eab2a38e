import {useTranslation} from 'react-i18next';
import {Select} from '@/components/ui';
import {UNDO_CHOICES, useUndoSeconds} from '@/hooks/compose/useUndoSeconds';

/** A row for Settings. */
export default function UndoSendRow({icon = 'arrow-undo-outline'}) {
    const {t} = useTranslation('compose');
    const [seconds, setSeconds] = useUndoSeconds();
    const options = UNDO_CHOICES.map((count) => ({
        value: count,
        label: count ? t('undoTime.seconds', {count}) : t('undoTime.off'),
    }));
    return (
        <Select row icon={icon} label={t('undoTime.title')} value={seconds} options={options} onChange={setSeconds} />
    );
}
