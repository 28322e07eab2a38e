import {randomUUID} from 'node:crypto';
import {availabilityQuery, signInRequest, signUpRequest} from '../../../common/accounts/schemas.js';
import {isReservedLocalPart, localPartFault} from '../../../common/addresses.js';
import {conflict, invalid, Refusal} from '../../../common/errors.js';
import {DOMAINS} from '../accounts.js';

const PUBLIC = {config: {public: true}};

export function authRoutes(app, {users, sessions}) {
    const isFree = ({local, domain}) =>
        DOMAINS.includes(domain) &&
        !localPartFault(local) &&
        !isReservedLocalPart(local) &&
        !users.has(`${local}@${domain}`);
    const shown = ({password, mailboxId, ...user}) => user;

    function startSession(user) {
        const token = randomUUID();
        sessions.set(token, user);
        return {token, user: shown(user)};
    }

    app.get('/auth/available', PUBLIC, ({query}) => ({available: isFree(availabilityQuery.parse(query))}));

    app.post('/auth/signup', PUBLIC, ({body}, reply) => {
        const {local, domain, ...fields} = signUpRequest.parse(body);
        if (!DOMAINS.includes(domain)) throw invalid('unknown_domain', 'This domain is not offered.');
        if (!isFree({local, domain})) throw conflict('address_taken', 'Address taken');
        const user = {
            ...fields,
            id: randomUUID(),
            mailboxId: randomUUID(),
            address: `${local}@${domain}`,
            createdAt: new Date(),
        };
        users.set(user.address, user);
        return reply.code(201).send(startSession(user));
    });

    app.post('/auth/login', PUBLIC, ({body}) => {
        const {address, password} = signInRequest.parse(body);
        if (users.get(address)?.password !== password)
            throw new Refusal(401, 'wrong_password', 'The address or password is wrong.');
        return startSession(users.get(address));
    });

    app.post('/auth/logout', ({token}, reply) => {
        sessions.delete(token);
        return reply.code(204).send();
    });

    app.get('/account', ({user}) => shown(user));
}
