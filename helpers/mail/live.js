import debounce from 'lodash.debounce';
import {SECOND} from '@/common/units';
import {createTurns} from '@/helpers/turns';
import {catchUp} from './catchUp';
import {encryptedIndexOf} from './encrypted/encryptedIndex';
import {CHANGE, refreshMail} from './queries';

/**
 * Keeps an account's mail current while the app runs. Events only wake it; what has changed comes from the server.
 * @param {{inFront: boolean}} start iOS also starts the whole app, unseen, for the background check
 * @returns a function that stops it
 */
export function followMail(account, {inFront}) {
    const {realtime, queue} = account;
    const inTurn = createTurns();
    const hasWaitingChanges = () => queue.entries(CHANGE).length > 0;
    // A catch-up that fails leaves its place in the feed, so the next one makes up for it.
    const readFeed = (options) => inTurn(() => catchUp(account, options)).catch(() => {});

    const wake = debounce(
        () => {
            // Counts from the server would undo on the screen what is still on its way there.
            if (!hasWaitingChanges()) refreshMail(account);
            encryptedIndexOf(account).update();
            readFeed();
        },
        80,
        {maxWait: 2 * SECOND},
    );
    const wakeForMail = ({kind}) => kind === 'mailbox' && wake();

    let wasWaiting = hasWaitingChanges();
    const stops = [
        realtime.on('connect', wake),
        realtime.on('mail:new', wake),
        realtime.on('rights:changed', wake),
        realtime.on('changed', wakeForMail),
        realtime.on('resources:changed', wakeForMail),
        queue.subscribe(() => {
            if (wasWaiting && !hasWaitingChanges()) wake();
            wasWaiting = hasWaitingChanges();
        }),
        wake.cancel,
    ];
    // Mail that came while the app was closed is in the Inbox that the user is looking at.
    readFeed({quiet: inFront});
    return () => stops.forEach((stop) => stop());
}
