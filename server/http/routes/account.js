import * as z from 'zod';
import {displayName, user} from '../../../common/accounts/schemas.js';
import {storageOfUser} from '../../accounts/quota.js';
import {getUser, setDisplayName} from '../../accounts/users.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Account');

export default async function accountRoutes(app) {
    const {ctx} = app;

    app.get('/account', route('My account', {answer: user}), ({actor}) => getUser(ctx, actor.id));

    app.patch('/account', route('Change my name', {body: z.object({displayName}), answer: user}), ({actor, body}) =>
        setDisplayName(ctx, actor, body.displayName),
    );

    app.get(
        '/account/storage',
        route('The storage I use', {answer: z.object({usedBytes: z.int(), quotaBytes: z.int()})}),
        ({actor}) => storageOfUser(ctx, actor.id),
    );
}
