import {useLocalSearchParams, useNavigation} from 'expo-router';
import {useEffect, useState} from 'react';
import {parseTime} from '@/common/calendar/times';
import {startOfDay} from '@/common/calendar/zones';
import {spellDay} from '@/helpers/calendar/days';

const ADDRESS_DELAY = 500;

/**
 * Like useState, for the day that the calendar shows. The address follows a moment later: changing it draws
 * the whole navigator again, which would slow every turn of a page.
 */
export function useShownDay(today) {
    const navigation = useNavigation();
    const {date = ''} = useLocalSearchParams();
    const addressed = startOfDay(parseTime(date)?.wall ?? today);
    const [day, setDay] = useState(addressed);
    const [followed, setFollowed] = useState(addressed);
    if (followed !== addressed) {
        setFollowed(addressed);
        setDay(addressed);
    }

    useEffect(() => {
        if (day === addressed) return;
        const timer = setTimeout(
            () => navigation.setParams({date: day === today ? undefined : spellDay(day)}),
            ADDRESS_DELAY,
        );
        return () => clearTimeout(timer);
    }, [addressed, day, navigation, today]);
    return [day, setDay];
}
