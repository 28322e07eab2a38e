// For browsers, which drop the keyboard's focus when its control is removed or hidden. This hands it on: to a pane
// that has just appeared, else to what now stands in the control's place, else to where it was before.

const CONTROLS = ':is(button, a[href], input, textarea, [tabindex="0"]):not(:disabled, [tabindex="-1"])';
const PANE = '[data-pane]';
const DIALOG = '[aria-modal]';

/** Where the focus last was in each pane or dialog, oldest first. */
let places = [];
let panesShownBefore = [];
let pressedEnter = false;
let frame;

const shows = (element) =>
    !element.closest('[aria-hidden=true]') &&
    (element.checkVisibility?.({visibilityProperty: true}) ?? element.offsetParent !== null);
const shownPanes = () => [...document.querySelectorAll(PANE)].filter(shows);
const focus = (element) => element.focus({preventScroll: true});

/** A list reuses the row of an item that has gone for another item, somewhere else. */
const wasReused = ({element, name, box}) =>
    element.ariaLabel !== name && element.getBoundingClientRect().top !== box.top;

function nearestControl({pane, ancestors, box}) {
    const distanceTo = (control) => {
        const {top, left, right} = control.getBoundingClientRect();
        return Math.hypot(top - box.top, left - box.left, right - box.right);
    };
    for (const ancestor of ancestors.filter((each) => pane.contains(each))) {
        const controls = [...ancestor.querySelectorAll(CONTROLS)].filter(shows);
        if (controls.length > 0) return controls.sort((one, other) => distanceTo(one) - distanceTo(other))[0];
    }
}

/** At the title, so that a screen reader says where the user now is. */
function focusStart(pane) {
    const start = pane.querySelector('h1') ?? pane;
    start.tabIndex = -1;
    start.addEventListener('blur', () => start.removeAttribute('tabindex'), {once: true});
    focus(start);
}

function enter(pane) {
    const place = places.find((each) => each.pane === pane);
    let control = place?.element;
    if (place && !shows(control)) control = nearestControl(place);
    else if (place && wasReused(place)) control = nearestControl({...place, ancestors: [pane]});
    if (control) focus(control);
    else focusStart(pane);
}

function check() {
    const {activeElement, body} = document;
    const last = places.at(-1);
    if (!last) return;
    const isStillThere = activeElement === last.element;
    // A press beside a control also leaves the focus nowhere, but on purpose.
    const isLost = shows(last.element) ? isStillThere && wasReused(last) : isStillThere || activeElement === body;
    const dialog = [...document.querySelectorAll(DIALOG)].at(-1);
    if (dialog) return isLost && enter(dialog);

    const shown = shownPanes();
    const appeared = shown.findLast((pane) => !panesShownBefore.includes(pane));
    // The pane that a row opens lies beyond all the other rows for the Tab key.
    if (appeared && (isLost || (pressedEnter && last.pane.matches(PANE)))) return enter(appeared);
    const pane = isLost && (places.findLast((place) => shows(place.pane))?.pane ?? shown.at(-1));
    if (pane) enter(pane);
}

/** Looks at the focus once the page has been drawn, so that a field which takes it by itself comes first. */
export function checkFocus() {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => setTimeout(check));
}

const departures = new IntersectionObserver((entries) => entries.at(-1).isIntersecting || checkFocus());
const renamings = new MutationObserver(checkFocus);

function remember({target: element}) {
    const ancestors = [];
    for (let above = element; above; above = above.parentElement) ancestors.push(above);
    const pane = element.closest(DIALOG) ?? element.closest(PANE) ?? element;
    const others = places.filter((place) => place.pane !== pane && place.pane.isConnected);
    places = [...others, {pane, element, ancestors, name: element.ariaLabel, box: element.getBoundingClientRect()}];
    if (!pane.matches(DIALOG)) panesShownBefore = shownPanes();

    departures.disconnect();
    departures.observe(element);
    renamings.disconnect();
    renamings.observe(element, {attributeFilter: ['aria-label']});
}

document.addEventListener('focusin', remember);
document.addEventListener('focusout', ({relatedTarget}) => relatedTarget || checkFocus());
for (const type of ['keydown', 'pointerdown']) {
    document.addEventListener(type, ({key}) => (pressedEnter = key === 'Enter'), {capture: true});
}
