import {Refusal} from '../../common/errors.js';
import {MAX_DAV_PROPERTY_BYTES} from '../../common/limits.js';
import {propstat} from './multistatus.js';
import {limitProperties} from './properties.js';
import {child, serialize, tag} from './xml.js';

/** The last word on each property in a PROPPATCH or MKCOL: its element, or null to remove it. */
export function instructionsIn(body) {
    const instructions = new Map();
    for (const step of body?.children ?? []) {
        if (step.name !== 'D:set' && step.name !== 'D:remove') continue;
        for (const element of child(step, 'D:prop')?.children ?? []) {
            instructions.set(element.name, step.name === 'D:set' ? element : null);
        }
    }
    limitProperties(instructions.size);
    return instructions;
}

async function fits(node, dead) {
    const kept = Object.values({...(await node.deadProperties()), ...dead});
    return Buffer.byteLength(kept.join('')) <= MAX_DAV_PROPERTY_BYTES;
}

/** Sorts instructions into the node's own `fields`, `dead` properties that are only stored, and `failures`. */
export async function planUpdate(node, instructions) {
    const fields = {};
    const dead = {};
    const failures = new Map();
    for (const [name, element] of instructions) {
        if (node.settable[name]) {
            try {
                Object.assign(fields, await node.settable[name](element));
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
                failures.set(name, {status: 409});
            }
        } else if (node.properties[name]) {
            failures.set(name, {status: 403, condition: 'D:cannot-modify-protected-property'});
        } else {
            dead[name] = element && serialize(element);
        }
    }
    const added = Object.keys(dead).filter((name) => dead[name]);
    if (added.length > 0 && !(await fits(node, dead))) added.forEach((name) => failures.set(name, {status: 507}));
    return {fields, dead, failures};
}

/** One `D:propstat` for each instruction. RFC 4918 §9.2: where one fails, none is carried out. */
export function describeUpdate(instructions, failures) {
    const otherwise = {status: failures.size > 0 ? 424 : 200};
    const describe = (name, {status, condition}) => propstat(status, tag(name), condition);
    return [...instructions.keys()].map((name) => describe(name, failures.get(name) ?? otherwise)).join('');
}
