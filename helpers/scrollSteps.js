import debounce from 'lodash.debounce';

// A frame that lays out two rows costs little more than one that lays out one.
const STEP = 120;
// With less time than this between steps, nobody can aim at a row.
const RACING_STEP_TIME = 100;
const REST_TIME = 150;

/**
 * Follows the scrolling of a browser's element: when it begins, after each step, and when it rests.
 * @param {(news: {offset: number, isScrolling: boolean, isRacing: boolean}) => void} tell
 * @returns a function that stops it
 */
export function followInSteps(scroller, tell) {
    let last = {offset: 0, time: 0, isScrolling: false, isRacing: false};
    let offset = 0;
    function step(isScrolling) {
        const time = performance.now();
        const isRacing = isScrolling && last.isScrolling && time - last.time < RACING_STEP_TIME;
        last = {offset, time, isScrolling, isRacing};
        tell(last);
    }
    const rest = debounce(() => step(false), REST_TIME);

    function follow(event) {
        if (event.target !== scroller) return;
        // React and react-native-web look at every scroll to end a press, and by now there is none.
        if (last.isRacing) event.stopPropagation();
        offset = scroller.scrollTop;
        rest();
        if (!last.isScrolling || Math.abs(offset - last.offset) >= STEP) step(true);
    }
    window.addEventListener('scroll', follow, true);
    return () => {
        window.removeEventListener('scroll', follow, true);
        rest.cancel();
    };
}
