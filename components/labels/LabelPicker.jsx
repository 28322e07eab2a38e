import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, IconButton, ListRow, Sheet} from '@/components/ui';
import {useLabels} from '@/hooks/labels/useLabels';
import LabelEditor from './LabelEditor';

/** Puts the labels of `resource`'s owner on an item, or takes them off, and makes and edits them on the way. */
export default function LabelPicker({visible = true, ...props}) {
    return visible ? <Picker {...props} /> : null;
}

function Picker({scope, resource, selectedIds, onToggle, onClose}) {
    const {t} = useTranslation();
    const labels = useLabels(scope, resource?.workspaceId ?? null);
    const [editing, setEditing] = useState(null);

    return (
        <Sheet title={t('labels')} onClose={onClose}>
            {labels.length === 0 && <EmptyState title={t('label.none')} message={t('label.noneMessage')} />}
            {labels.map((label) => {
                const checked = selectedIds.includes(label.id);
                return (
                    <ListRow
                        key={label.id}
                        role="checkbox"
                        checked={checked}
                        icon="pricetag"
                        iconColor={label.color}
                        title={label.name}
                        lines={2}
                        mark={checked ? 'checkmark-circle' : 'ellipse-outline'}
                        onPress={() => onToggle(label.id, !checked)}
                        right={
                            label.editable && (
                                <IconButton
                                    icon="create-outline"
                                    size={18}
                                    color="muted"
                                    label={t('editNamed', {name: label.name})}
                                    onPress={() => setEditing({label})}
                                />
                            )
                        }
                    />
                );
            })}
            <ListRow
                icon="add"
                title={t('label.new')}
                onPress={() => setEditing({onSaved: ({id}) => onToggle(id, true)})}
            />
            {editing && <LabelEditor scope={scope} resource={resource} onClose={() => setEditing(null)} {...editing} />}
        </Sheet>
    );
}
