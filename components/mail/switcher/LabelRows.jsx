import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {allows} from '@/common/workspaces/rights';
import {LabelEditor} from '@/components/labels';
import {useLabels} from '@/hooks/labels/useLabels';
import {SwitcherHeading, SwitcherRow} from './SwitcherRow';

export default function LabelRows({place, onOpen}) {
    const {t} = useTranslation('mail');
    const {mailbox} = place;
    const labels = useLabels('mail', mailbox.workspaceId);
    const [editing, setEditing] = useState(null);
    const canWrite = allows(mailbox.right, 'write');
    if (!canWrite && labels.length === 0) return null;

    return (
        <>
            <SwitcherHeading
                title={t('labels')}
                add={canWrite && {label: t('label.new'), onPress: () => setEditing({})}}
            />
            {labels.map((label) => (
                <SwitcherRow
                    key={label.id}
                    icon="pricetag"
                    iconColor={label.color}
                    title={label.name}
                    selected={label.id === place.label?.id}
                    onPress={() => onOpen({label: label.id})}
                    onEdit={label.editable ? () => setEditing({label}) : undefined}
                />
            ))}
            {editing && <LabelEditor scope="mail" resource={mailbox} {...editing} onClose={() => setEditing(null)} />}
        </>
    );
}
