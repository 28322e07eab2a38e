// Hermes cannot list the zones that it knows.
import {tzlib_get_timezones as libraryZones} from 'timezones-ical-library';

const PLACES = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const zoneLabel = (name) => name.replaceAll('_', ' ').replaceAll('/', ' / ');

/** Options for a Select, with the zones in `first` on top. */
export function zoneOptions(...first) {
    const names = new Set([...first.filter(Boolean), 'UTC', ...libraryZones().filter((name) => PLACES.test(name))]);
    return [...names].map((value) => ({value, label: zoneLabel(value)}));
}
