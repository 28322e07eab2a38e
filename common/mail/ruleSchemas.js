import * as z from 'zod';
import {MAX_NAME_LENGTH, MAX_SIGNATURE_LENGTH, MAX_SUBJECT_LENGTH} from '../limits.js';
import {id} from '../schemas.js';
import {instant} from './schemas.js';

const MAX_CONDITIONS = 20;
const MAX_RULE_LABELS = 50;

export const RULE_FIELDS = ['sender', 'recipient', 'subject', 'list'];
export const RULE_TESTS = ['contains', 'is'];

const condition = z.object({
    field: z.enum(RULE_FIELDS),
    test: z.enum(RULE_TESTS).default('contains'),
    value: z.string().trim().min(1, 'rule_value_missing').max(MAX_SUBJECT_LENGTH, 'rule_value_too_long'),
});

const actions = z
    .object({
        folderId: id.nullable().default(null),
        labelIds: z.array(id).max(MAX_RULE_LABELS).default([]),
        markRead: z.boolean().default(false),
        trash: z.boolean().default(false),
    })
    .refine((does) => does.folderId || does.labelIds.length > 0 || does.markRead || does.trash, 'rule_action_missing');

export const ruleFields = z.object({
    name: z.string().trim().max(MAX_NAME_LENGTH, 'name_too_long').default(''),
    enabled: z.boolean().default(true),
    match: z.enum(['all', 'any']).default('all'),
    conditions: z.array(condition).min(1, 'rule_condition_missing').max(MAX_CONDITIONS, 'too_many_conditions'),
    actions,
});
export const rule = ruleFields.extend({id, mailboxId: id});

export const vacation = z
    .object({
        enabled: z.boolean(),
        subject: z.string().trim().max(MAX_SUBJECT_LENGTH, 'subject_too_long').default(''),
        text: z.string().trim().max(MAX_SIGNATURE_LENGTH, 'vacation_text_too_long').default(''),
        startsAt: instant.nullable().default(null),
        endsAt: instant.nullable().default(null),
    })
    .refine(({enabled, text}) => !enabled || text, {path: ['text'], error: 'vacation_text_missing'})
    .refine(({startsAt, endsAt}) => !startsAt || !endsAt || Date.parse(startsAt) < Date.parse(endsAt), {
        path: ['endsAt'],
        error: 'vacation_ends_early',
    });
