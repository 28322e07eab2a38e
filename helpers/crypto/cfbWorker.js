import {cfb} from '@noble/ciphers/aes.js';
import {answerCalls} from './workerCalls';

answerCalls({decrypt: (key, iv, bytes) => cfb(key, iv).decrypt(bytes)});
