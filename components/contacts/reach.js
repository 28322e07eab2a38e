import {openURL} from 'expo-linking';
import {router} from 'expo-router';
import {describeRecipient} from '@/helpers/compose/recipients';

export function writeTo({name}, address) {
    const to = describeRecipient({name: name === address ? '' : JSON.stringify(name), address});
    router.push({pathname: '/compose', params: {to}});
}

/** A dialler takes a comma for the pause before an extension, and would dial the 0 of "+49 (0)30". */
export function call(phone) {
    const number = phone.replace('(0)', '').replace(/ext|x/i, ',');
    return openURL(`tel:${number.replace(/[^\d+,]/g, '')}`);
}
