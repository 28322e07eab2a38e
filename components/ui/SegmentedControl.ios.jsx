import {Host, Picker, Text} from '@expo/ui/swift-ui';
import {pickerStyle, tag} from '@expo/ui/swift-ui/modifiers';
import {TOUCH} from './theme';

const SEGMENT_WIDTH = 64;

export function SegmentedControl({label, value, options, onChange, style}) {
    return (
        <Host ignoreSafeArea="all" style={[{height: TOUCH, minWidth: options.length * SEGMENT_WIDTH}, style]}>
            <Picker label={label} selection={value} onSelectionChange={onChange} modifiers={[pickerStyle('segmented')]}>
                {options.map((option) => (
                    <Text key={option.value} modifiers={[tag(option.value)]}>
                        {option.label}
                    </Text>
                ))}
            </Picker>
        </Host>
    );
}
