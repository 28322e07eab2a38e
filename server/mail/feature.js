import {HOUR, MINUTE, SECOND} from '../../common/units.js';
import {forgetOldArrivals} from './arrival/deliver.js';
import {handOverOperatorMail, OPERATOR_WORK} from './arrival/operator.js';
import {forgetOldNotices, sendVacationReplies, VACATION_WORK} from './arrival/vacation.js';
import {renewUidValidities} from './mailboxes/folders.js';
import {createMailbox} from './mailboxes/mailboxes.js';
import {announceRenamedLabel, mailboxesUsingLabel, takeLabelOff} from './organising/labelChanges.js';
import {wakeSnoozedMail} from './organising/snooze.js';
import {detachWorkspaceMail, withdrawAllWaiting} from './sending/closing.js';
import {deliverDueMail} from './sending/delivery.js';
import {checkDkimKeys} from './sending/dkim.js';
import {countWaitingMail, DELIVERY_WORK} from './sending/queue.js';
import {dropOldUploads} from './sending/uploads.js';
import {auditMail} from './store/audit.js';
import {forgetOldFlagChanges} from './store/flags.js';
import {settleAllFlags} from './store/locks.js';
import {exportMail} from './transfer/export.js';

export default {
    name: 'mail',
    timedWork: [
        {name: DELIVERY_WORK, every: SECOND, run: deliverDueMail},
        {name: VACATION_WORK, every: 5 * SECOND, run: sendVacationReplies},
        {name: OPERATOR_WORK, every: MINUTE, run: handOverOperatorMail},
        {name: 'snoozed mail', every: 5 * SECOND, run: wakeSnoozedMail},
        {name: 'unwritten flags', every: 5 * SECOND, run: settleAllFlags},
        {name: 'old arrivals', every: HOUR, run: forgetOldArrivals},
        {name: 'old flag changes', every: 6 * HOUR, run: forgetOldFlagChanges},
        {name: 'old mail uploads', every: HOUR, run: dropOldUploads},
        {name: 'old vacation notices', every: HOUR, run: forgetOldNotices},
    ],
    onStart: checkDkimKeys,
    onAccountCreated: (ctx, actor) => createMailbox(ctx, actor, {address: actor.address}),
    onAccountClosed: withdrawAllWaiting,
    onWorkspaceDeleted: detachWorkspaceMail,
    onLabelRenamed: announceRenamedLabel,
    onLabelDeleted: takeLabelOff,
    onRestored: renewUidValidities,
    resourcesUsingLabel: mailboxesUsingLabel,
    exportFiles: exportMail,
    countWaitingMail,
    audit: auditMail,
};
