// FlashList's props on TanStack Virtual. In a browser FlashList by itself takes longer than a frame on a slow phone.
import {
    cloneElement,
    memo,
    useCallback,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useLayoutEffect,
    useRef,
    useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {createRecycler} from '@/helpers/recycling';
import {useRowWindow} from '@/hooks/useRowWindow';
import {useColors} from './theme';

const oneType = () => 'row';

export function LongList({ListHeaderComponent, ListFooterComponent, refreshControl, contentContainerStyle, ...rows}) {
    const [scroller, setScroller] = useState(null);
    const [headerHeight, setHeaderHeight] = useState(0);
    // On a ground of its own, a browser keeps all the rows in one layer.
    const ground = {backgroundColor: useColors().surface};
    const list = (
        <View ref={setScroller} style={[styles.fill, styles.scroller, ground]}>
            <View style={contentContainerStyle}>
                <View onLayout={({nativeEvent}) => setHeaderHeight(nativeEvent.layout.height)}>
                    {ListHeaderComponent}
                </View>
                <Rows scroller={scroller} headerHeight={headerHeight} {...rows} />
                {ListFooterComponent}
            </View>
        </View>
    );
    return refreshControl ? cloneElement(refreshControl, {style: styles.fill}, list) : list;
}

function Rows({ref, scroller, headerHeight, data, renderItem, ItemSeparatorComponent, ...props}) {
    const {keyExtractor, getItemType = oneType, onEndReached, onEndReachedThreshold = 0.5} = props;
    const [focus, setFocus] = useState({key: null, offset: -Infinity});
    const [cellsFor] = useState(createRecycler);
    const {list, heights, isRacing} = useRowWindow({
        scroller,
        headerHeight,
        data,
        keyExtractor,
        getItemType,
        keptKey: focus.key,
    });
    const noteFocus = useCallback((key) => setFocus({key, offset: list.scrollOffset}), [list]);

    useImperativeHandle(
        ref,
        () => ({
            scrollToOffset: ({offset}) => list.scrollToOffset(offset),
            scrollToIndex: ({index, viewPosition}) =>
                list.scrollToIndex(index, {align: viewPosition ? 'center' : 'start'}),
        }),
        [list],
    );

    const height = list.getTotalSize();
    const screen = list.scrollRect?.height;
    const nearsEnd = screen > 0 && headerHeight + height - list.scrollOffset <= screen * (1 + onEndReachedThreshold);
    const reachEnd = useEffectEvent(() => onEndReached?.());
    useEffect(() => {
        if (nearsEnd) reachEnd();
    }, [nearsEnd, data.length]);

    const rows = list
        .getVirtualItems()
        .map(({key, index, start, size}) => ({key, index, start, size, type: getItemType(data[index])}));
    // The keyboard needs the rows in order at once. A row that is moved during a press would lose its click.
    const nearFocus = Math.abs(list.scrollOffset - focus.offset) < screen;
    const reuses = (list.isScrolling && !nearFocus) || scroller?.matches(':active');
    // A change of rows is laid out within their box alone, provided that the box is no flex item.
    return (
        <div>
            <div style={{contain: 'strict', height}}>
                {cellsFor(rows, reuses).map(({cell, row: {key, index, start, size}}) => (
                    <Cell
                        key={cell}
                        id={key}
                        heights={heights}
                        height={size}
                        item={data[index]}
                        index={index}
                        top={start - headerHeight}
                        renderItem={renderItem}
                        Separator={index < data.length - 1 && ItemSeparatorComponent}
                        onFocus={noteFocus}
                    />
                ))}
                {isRacing && <div style={COVER} />}
            </div>
        </div>
    );
}

const Cell = memo(function Cell({id, heights, height, item, index, top, renderItem, Separator, onFocus}) {
    const element = useRef(null);
    useLayoutEffect(() => heights.expect(element.current, height), [heights, height, id]);
    useLayoutEffect(() => heights.forget.bind(null, element.current), [heights]);
    return (
        <div ref={element} data-index={index} style={{...CELL, top}} onFocus={() => onFocus(id)}>
            {renderItem({item, index})}
            {Separator && <Separator />}
        </div>
    );
});

const CELL = {position: 'absolute', width: '100%', display: 'flex', flexDirection: 'column', contain: 'content'};
// Keeps the mouse off the rows that race by, each of which would light up under it.
const COVER = {position: 'absolute', inset: 0};

const styles = StyleSheet.create({
    fill: {flex: 1},
    scroller: {
        overflowX: 'hidden',
        overflowY: 'auto',
        overflowAnchor: 'none',
        contain: 'strict',
        willChange: 'scroll-position',
        transform: 'translateZ(0)',
    },
});
