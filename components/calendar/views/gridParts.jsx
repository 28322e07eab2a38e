import {Text, Touchable} from '@/components/ui';

export const GridButton = Touchable;

export function GridText({mostScale, ...props}) {
    return <Text numberOfLines={1} maxFontSizeMultiplier={mostScale} {...props} />;
}
