import {stretchPassword} from '@/helpers/crypto/protection';
import {answerCalls} from '@/helpers/crypto/workerCalls';

// OpenPGP and the HTML cleaner load only once the password was right.
const mail = () => import('./mail');

answerCalls({
    stretchPassword,
    openMessage: async (...args) => (await mail()).openMessage(...args),
    sealAnswer: async (...args) => (await mail()).sealAnswer(...args),
});
