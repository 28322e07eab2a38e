/** A drag begins after this many points sideways; as many up or down make it a scroll. */
export const DRAG_START = 12;
export const SLIDE_TIME = 160;

/** Whether a drag that is let go counts as a swipe. `velocity` is in points a second. */
export function isSwipe(distance, velocity) {
    'worklet';
    const speed = velocity * Math.sign(distance);
    return Math.abs(distance) >= 88 ? speed > -300 : Math.abs(distance) >= 40 && speed > 700;
}
