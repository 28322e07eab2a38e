import {HOUR} from '../../common/units.js';
import {auditDrive} from './audit.js';
import {dropLabel, foldersUsingLabel} from './details.js';
import {exportDrive} from './export.js';
import {createDrive} from './folders.js';
import {dropLocksWithoutRight, forgetExpiredLocks} from './locks.js';
import {purgeOldTrash} from './trash.js';

export default {
    name: 'drive',
    timedWork: [
        {name: 'drive trash', every: HOUR, run: purgeOldTrash},
        {name: 'drive locks', every: HOUR, run: forgetExpiredLocks},
    ],
    onAccountCreated: (ctx, actor) => createDrive(ctx, actor, {name: 'Drive'}),
    resourcesUsingLabel: foldersUsingLabel,
    onLabelDeleted: dropLabel,
    onRightsChanged: dropLocksWithoutRight,
    exportFiles: exportDrive,
    audit: auditDrive,
};
