import {router} from 'expo-router';

export const showKey = (address) => router.push({pathname: '/settings/keys/key', params: {address}});
