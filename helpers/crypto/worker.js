import * as operations from './operations';
import {answerCalls} from './workerCalls';

answerCalls(operations);
