import {VERBATIM} from '@/components/ui/TextField';

// What tells keyboards and password managers what a field is for.
export const EMAIL = {...VERBATIM, inputMode: 'email'};
export const USERNAME = {...EMAIL, autoComplete: 'username'};
export const CURRENT_PASSWORD = {secret: true, autoComplete: 'current-password'};
export const NEW_PASSWORD = {secret: true, autoComplete: 'new-password'};
export const CODE = {...VERBATIM, autoComplete: 'one-time-code'};
export const DIGIT_CODE = {...CODE, inputMode: 'numeric'};
