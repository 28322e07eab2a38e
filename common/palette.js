/** The colours offered for labels and calendars. */
export const PALETTE = [
    '#007AFF',
    '#34C759',
    '#FF9500',
    '#FF3B30',
    '#AF52DE',
    '#30B0C7',
    '#FF2D55',
    '#5856D6',
    '#FFCC00',
    '#A2845E',
];
