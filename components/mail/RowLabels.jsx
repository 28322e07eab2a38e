import {useState} from 'react';
import {LabelPicker} from '@/components/labels';
import AccountScope from '@/components/shell/AccountScope';
import {label} from '@/helpers/mail/actions';
import {cachedMailbox} from '@/helpers/mail/queries';

/** For `present`: labels rows of one mailbox. A label is ticked when all of them have it. */
export default function RowLabels({rows, onDone}) {
    const [{account, mailboxId, labelIds}] = rows;
    const [ticked, setTicked] = useState(labelIds.filter((id) => rows.every((row) => row.labelIds.includes(id))));

    async function toggle(id, on) {
        await label(rows, id, on);
        setTicked((before) => (on ? [...before, id] : before.filter((other) => other !== id)));
    }

    return (
        <AccountScope account={account}>
            <LabelPicker
                scope="mail"
                resource={cachedMailbox(account, mailboxId)}
                selectedIds={ticked}
                onToggle={toggle}
                onClose={onDone}
            />
        </AccountScope>
    );
}
