import * as z from 'zod';
import {MAX_MAIL_RULES} from '../../../common/limits.js';
import {rule, ruleFields, vacation} from '../../../common/mail/ruleSchemas.js';
import {id, idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {getVacation, setVacation} from '../../mail/arrival/vacation.js';
import {blockSender, listBlockedSenders, unblockSender} from '../../mail/mailboxes/blockedSenders.js';
import {createRule, deleteRule, listRules, orderRules, replaceRule} from '../../mail/mailboxes/rules.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Mail rules');
// Any From address can be blocked, also one that could not be written to.
const sender = z.object({address: z.string().trim().toLowerCase().max(320).includes('@', 'address_format')});
const senderParams = idParams.extend(sender.shape);

export default async function mailRuleRoutes(app) {
    const {ctx} = app;

    app.get(
        '/mailboxes/:id/rules',
        route('List rules in the order that they run', {params: idParams, answer: pageOf(rule)}),
        async ({actor, params}) => wholePage(await listRules(ctx, actor, params.id)),
    );

    app.post(
        '/mailboxes/:id/rules',
        route('Add a rule', {params: idParams, body: ruleFields, created: rule}),
        ({actor, params, body}) => createRule(ctx, actor, params.id, body),
    );

    app.put(
        '/mailboxes/:id/rule-order',
        route('Put the rules in order', {params: idParams, body: z.object({ids: z.array(id).max(MAX_MAIL_RULES)})}),
        ({actor, params, body}) => orderRules(ctx, actor, params.id, body.ids),
    );

    app.put(
        '/rules/:id',
        route('Replace a rule', {params: idParams, body: ruleFields, answer: rule}),
        ({actor, params, body}) => replaceRule(ctx, actor, params.id, body),
    );

    app.delete('/rules/:id', route('Delete a rule', {params: idParams}), ({actor, params}) =>
        deleteRule(ctx, actor, params.id),
    );

    app.get(
        '/mailboxes/:id/blocked',
        route('List blocked senders', {params: idParams, answer: pageOf(sender)}),
        async ({actor, params}) => wholePage(await listBlockedSenders(ctx, actor, params.id)),
    );

    app.put(
        '/mailboxes/:id/blocked/:address',
        route("Send a sender's mail to Spam from now on", {params: senderParams}),
        ({actor, params}) => blockSender(ctx, actor, params.id, params.address),
    );

    app.delete(
        '/mailboxes/:id/blocked/:address',
        route('Unblock a sender', {params: senderParams}),
        ({actor, params}) => unblockSender(ctx, actor, params.id, params.address),
    );

    app.get(
        '/mailboxes/:id/vacation',
        route('The vacation reply', {params: idParams, answer: vacation}),
        ({actor, params}) => getVacation(ctx, actor, params.id),
    );

    app.put(
        '/mailboxes/:id/vacation',
        route('Set the vacation reply', {params: idParams, body: vacation, answer: vacation}),
        ({actor, params, body}) => setVacation(ctx, actor, params.id, body),
    );
}
