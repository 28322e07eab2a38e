/** In a browser, files reach a message by being dropped or pasted into it. */
export default function ShareReceiver() {
    return null;
}
