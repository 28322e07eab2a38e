import {TOTP} from 'otpauth';
import PostalMime from 'postal-mime';

/** Waits at the relay for a mail to `address`, and returns the code in it. */
export async function takeCode(server, address) {
    const {text} = await PostalMime.parse((await server.relay.takeMailTo(address)).raw);
    return text.match(/^\d{8}$/m)[0];
}

/** What an authenticator app would show now, by the server's clock. */
export const totpCode = (server, secret) => new TOTP({secret}).generate({timestamp: server.clock.now().getTime()});

/** Gives the account a confirmed recovery address, and returns it. */
export async function addRecoveryAddress(server, {api, password, id}) {
    const address = `${id}@recovery.example`;
    await api.post('/account/recovery', {address, password});
    await api.post('/account/recovery/confirm', {code: await takeCode(server, address)});
    return address;
}

export async function turnOnTotp(server, {api, password}) {
    const {secret} = await api.post('/account/second-step/secret');
    const request = {method: 'totp', password, secret, code: totpCode(server, secret)};
    return {secret, ...(await api.post('/account/second-step', request))};
}
