import {createContext} from 'react';
import AccountServices from '../AccountServices';

/** The component that runs beside the screens for each signed-in account. */
export default createContext(AccountServices);
