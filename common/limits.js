export * from './limits/accounts.js';
export * from './limits/mail.js';
export * from './limits/keys.js';
export * from './limits/protocols.js';
export * from './limits/drive.js';
export * from './limits/calendar.js';
export * from './limits/contacts.js';
