// Only a push service can wake a closed page, and we use none. An open tab hears of new mail by its socket.
export const scheduleBackgroundCheck = null;
