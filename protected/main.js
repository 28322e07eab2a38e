// The page for recipients of protected messages.
import {MINUTE, SECOND} from '@/common/units';
import {fetchCiphertext, fetchKey, fetchLink} from './api';
import {run} from './engine';
import {showMessage} from './message';
import {errorText, locale, personText, t} from './texts';
import {onSubmit, show, translate} from './view';

const ENDINGS = ['link_expired', 'link_revoked', 'not_found'];

function showEnding(error) {
    const title = t(ENDINGS.includes(error.code) ? `endings.${error.code}` : 'endings.other');
    show('ending', {title, message: errorText(error)});
}

let lockTimer;

/** The form stays usable, since only the server knows when the lock ends. */
function showLock(problem, timeLeft) {
    const minutes = Math.ceil(timeLeft / MINUTE);
    const duration = minutes.toLocaleString(locale, {style: 'unit', unit: 'minute', unitDisplay: 'long'});
    problem.textContent = minutes > 0 ? t('locked', {duration}) : '';
    const nextTimeLeft = (minutes - 1) * MINUTE;
    if (minutes > 0) lockTimer = setTimeout(() => showLock(problem, nextTimeLeft), timeLeft - nextTimeLeft);
}

async function open(link, password) {
    const {contentKey, proof} = await run('stretchPassword', password, link.salt);
    const {wrappedKey, address} = await fetchKey(proof);
    const message = await run('openMessage', await fetchCiphertext(proof), {contentKey, wrappedKey});
    showMessage(message, {proof, address, sender: link.sender});
}

function showGate(link) {
    const gate = show('gate', {
        sender: t('sentBy', {sender: personText(link.sender)}),
        hint: link.hint,
        expiry: t('expiry', {date: new Date(link.expiresAt).toLocaleDateString(locale, {dateStyle: 'long'})}),
    });
    showLock(gate.problem, link.lockedForSeconds * SECOND);
    gate.password.focus();

    onSubmit(gate, t('opening'), async () => {
        clearTimeout(lockTimer);
        await open(link, gate.password.value).catch((error) => {
            gate.password.select();
            if (error.code === 'link_locked') return showLock(gate.problem, error.retryAfterSeconds * SECOND);
            if (ENDINGS.includes(error.code)) return showEnding(error);
            throw error;
        });
    });
}

document.documentElement.lang = locale;
translate(document);
fetchLink().then(showGate, showEnding);
