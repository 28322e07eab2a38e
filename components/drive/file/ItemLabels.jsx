import {useState} from 'react';
import {LabelPicker} from '@/components/labels';
import {isFolder} from '@/helpers/drive/items';
import {refreshDrive} from '@/helpers/drive/queries';
import {useAccount} from '@/hooks/useAccount';

export default function ItemLabels({item, onDone}) {
    const account = useAccount();
    const [labelIds, setLabelIds] = useState(item.labelIds);

    async function toggle(labelId, isOn) {
        await account.api[isOn ? 'put' : 'delete'](`/files/${item.id}/labels/${labelId}`);
        setLabelIds((ids) => (isOn ? [...ids, labelId] : ids.filter((id) => id !== labelId)));
        await refreshDrive(account);
    }

    const resource = {id: isFolder(item) ? item.id : item.folderId, workspaceId: item.workspaceId};
    return <LabelPicker scope="drive" resource={resource} selectedIds={labelIds} onToggle={toggle} onClose={onDone} />;
}
