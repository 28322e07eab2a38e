import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space, TOUCH} from '@/components/ui';
import {isBand, touches} from '@/helpers/calendar/agenda';
import {layOutBars} from '@/helpers/calendar/layout';
import {formatDay} from '@/helpers/calendar/wording';
import Bars from './Bars';
import {showDayList} from './DayList';
import {GridButton} from './gridParts';
import {labelOf, openItem} from './itemLook';

const LANES = 3;

/** What lasts a day or longer, above the time grid. */
export default function AllDayBand({days, items, sizes, style}) {
    const {t} = useTranslation('calendar');
    const bands = items.filter(isBand);
    if (bands.length === 0) return null;

    const layout = layOutBars(bands, days, LANES);
    const laneHeight = sizes.laneHeight + space.xs;
    const used =
        (layout.hidden.some(Boolean) ? LANES : Math.max(...layout.bars.map(({lane}) => lane + 1))) * laneHeight;
    const height = sizes.arePressable ? used : Math.max(used, TOUCH);

    function target(day, place) {
        const own = bands.filter((item) => touches(item, day));
        if (own.length === 0) return null;
        const button =
            own.length === 1
                ? {label: labelOf(own[0]), onPress: () => openItem(own[0])}
                : {
                      label: `${t('events', {count: own.length})}, ${formatDay(day)}`,
                      onPress: () => showDayList(day, items),
                  };
        const frame = {left: place * sizes.columnWidth, width: sizes.columnWidth, height};
        return <GridButton key={place} style={{...styles.target, ...frame}} {...button} />;
    }

    return (
        <View role="group" aria-label={t('allDay')} style={[style, {height}]}>
            <Bars top={height - used} lanes={LANES} sizes={{...sizes, laneHeight}} {...{layout, days, items}} />
            {!sizes.arePressable && days.map(target)}
        </View>
    );
}

const styles = StyleSheet.create({target: {position: 'absolute'}});
