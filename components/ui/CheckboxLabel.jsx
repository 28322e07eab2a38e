import {Touchable} from './Touchable';

export function CheckboxLabel({onChange, ...props}) {
    return <Touchable role="checkbox" onPress={() => onChange(!props.checked)} {...props} />;
}
