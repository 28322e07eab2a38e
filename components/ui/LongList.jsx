import {FlashList} from '@shopify/flash-list';

// By default FlashList holds the first row in place, which hides new rows above it.
const FOLLOW_TOP = {disabled: true};

export const LongList = (props) => <FlashList maintainVisibleContentPosition={FOLLOW_TOP} {...props} />;
