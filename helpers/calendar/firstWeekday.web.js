import {currentLocale} from '../format';

// Firefox has no week data; these are the larger regions whose week does not start on Monday.
const FIRST_DAYS = {
    6: 'AF BH DZ EG IQ IR JO KW LY OM QA SD SY',
    7: 'BD BR CA CO DO ET GT HK ID IL IN JP KE KR MX PE PH PK PR PT SA SG TH TW US VE ZA',
};

/** 0 for Sunday, as the browser's region has it. */
export function firstWeekday() {
    const locale = new Intl.Locale(currentLocale()).maximize();
    const listed = Object.keys(FIRST_DAYS).find((day) => FIRST_DAYS[day].includes(locale.region));
    return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? listed ?? 1) % 7;
}
