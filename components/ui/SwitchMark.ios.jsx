import {Host, Toggle} from '@expo/ui/swift-ui';
import {labelsHidden, tint} from '@expo/ui/swift-ui/modifiers';
import {useColors} from './theme';

export function SwitchMark({on}) {
    return (
        <Host matchContents ignoreSafeArea="all">
            <Toggle isOn={on} modifiers={[labelsHidden(), tint(useColors().accent)]} />
        </Host>
    );
}
