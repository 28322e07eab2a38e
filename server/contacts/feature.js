import {auditObjects} from '../objects/audit.js';
import {createPersonalBook, KIND} from './books.js';
import {exportFiles} from './export.js';
import {booksUsingLabel, replaceCategory} from './labels.js';

export default {
    name: 'contacts',
    onAccountCreated: createPersonalBook,
    onLabelRenamed: (ctx, label, oldName) => replaceCategory(ctx, label, oldName, label.name),
    onLabelDeleted: (ctx, label) => replaceCategory(ctx, label, label.name),
    resourcesUsingLabel: booksUsingLabel,
    exportFiles,
    audit: (ctx) => auditObjects(ctx, KIND),
};
