// A page in the background draws no frames.
const LONGEST_WAIT = 200;

/** Runs `work` once what was just rendered is on the screen. @returns a function that cancels it */
export function afterDrawing(work) {
    let timer = setTimeout(run, LONGEST_WAIT);
    const frame = requestAnimationFrame(() => {
        clearTimeout(timer);
        timer = setTimeout(run);
    });
    function cancel() {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
    }
    function run() {
        cancel();
        work();
    }
    return cancel;
}
