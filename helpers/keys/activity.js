let lastActivity = Date.now();

/** Call it on every touch or key press; idle time counts from the last. */
export function noteActivity() {
    lastActivity = Date.now();
}

export const idleTime = () => Date.now() - lastActivity;
